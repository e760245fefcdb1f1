import { dayOf, daysBetween } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

import type { Day } from '@duocmua/domain/dates';
import type { Day as DayOfWeek } from 'date-fns';

const NEAR_DAYS = ['common.today', 'weather.tomorrow'] as const;

export function useWeekday(): (day: Day) => string {
  const { dateLocale } = useFormat();
  return day => dateLocale.localize.day(new Date(day).getUTCDay() as DayOfWeek);
}

/** "Today", "Tomorrow" or the weekday, for a day in the week ahead. */
export function useDayName(now: number): (day: Day) => string {
  const { t } = useTranslation();
  const weekday = useWeekday();
  return day => {
    const near = NEAR_DAYS[daysBetween(dayOf(now), day)];
    return near ? t(near) : weekday(day);
  };
}
