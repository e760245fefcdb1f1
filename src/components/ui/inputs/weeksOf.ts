import { shiftDay } from '@duocmua/domain/dates';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@duocmua/domain/dates';

/** A month (`YYYY-MM`) from Monday, always in six weeks so that the arrows stay put. */
export function weeksOf(month: string): (Day | null)[][] {
  const first = `${month}-01`;
  const blanks = getISODay(parseISO(first)) - 1;
  return Array.from({ length: 6 }, (_week, week) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const day = shiftDay(first, week * 7 + weekday - blanks);
      return day.startsWith(month) ? day : null;
    }),
  );
}
