import { dayOf, formatDay } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/features/shell';
import { useWeekday } from '@/features/weather';
import { useNow } from '@/hooks/useNow';

import type { ReactElement } from 'react';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const weekday = useWeekday();
  const today = dayOf(useNow());
  return (
    <TabHeader
      title={t('common.appName')}
      subtitle={`${weekday(today)}, ${formatDay(today)}`}
    />
  );
}
