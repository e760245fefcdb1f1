import { dayOf, formatClock } from '@duocmua/domain/dates';
import { foldNights, sprayHours, sprayWindows } from '@duocmua/domain/weather';
import { useMemo } from 'react';

import { useDayName } from './useDayName';

import type { Outlook, SprayHour } from '@duocmua/domain/weather';

type Spraying = { strip: SprayHour[]; windows: { day: string; span: string }[] };

export function useSpraying({ hours, now }: Outlook): Spraying {
  const dayName = useDayName(now);
  const strip = useMemo(() => foldNights(sprayHours(hours, now)), [hours, now]);
  const windows = sprayWindows(strip).map(({ from, to }) => ({
    day: dayName(dayOf(from)),
    span: `${formatClock(from)}–${formatClock(to)}`,
  }));
  return { strip, windows };
}
