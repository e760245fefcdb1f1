import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { InviteCard } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { CropId } from '@duocmua/domain/crops';
import type { ReactElement } from 'react';

export function NewTopicCard({ crop }: { crop: CropId | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <InviteCard
      icon={PencilLine}
      title={t('forum.newTopic')}
      text={t('forum.invite')}
      onPress={() => navigation.navigate('NewTopic', crop ? { crop } : undefined)}
    />
  );
}
