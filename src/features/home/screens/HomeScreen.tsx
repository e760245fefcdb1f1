import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/features/shell';

import type { ReactElement } from 'react';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabHeader title={t('common.appName')} />;
}
