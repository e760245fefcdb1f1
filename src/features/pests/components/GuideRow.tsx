import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { CropId } from '@duocmua/domain/crops';
import type { ReactElement } from 'react';

/** A link to the guide, for a `RowGroup`. */
export function GuideRow({ crop }: { crop?: CropId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={BookOpen}
      label={t('pests.title')}
      detail={t('pests.detail')}
      onPress={() => navigation.navigate('PestGuide', crop && { crop })}
    />
  );
}
