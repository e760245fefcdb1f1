import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { Guidance } from '@/components/ui';

import type { ReactElement } from 'react';

export function NoTopics({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Guidance compact icon={MessagesSquare} title={title} text={t('forum.startOne')} />
  );
}
