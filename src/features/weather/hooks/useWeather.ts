import { outlookAt } from '@duocmua/domain/weather';
import { useMemo } from 'react';

import { useRead } from '@/api';
import { useNow } from '@/hooks/useNow';

import { forecastSource } from '../services/forecasts';

import { useForecastPlace } from './useForecastPlace';

import type { ForecastPlace } from './useForecastPlace';
import type { ReadState } from '@/types/loading';
import type { Outlook, Point } from '@duocmua/domain/weather';

/** The data is null when the forecast in hand has run out. */
export type Weather = ReadState<Outlook | null> & {
  place: ForecastPlace | null | undefined;
};

const NO_POINT: Point = { lat: 0, lon: 0 };

export function useWeather(): Weather {
  const place = useForecastPlace();
  const now = useNow();
  const read = useRead(forecastSource, place?.point ?? NO_POINT, { skip: !place });
  const forecast = read.data;
  const data = useMemo(() => forecast && outlookAt(forecast, now), [forecast, now]);
  // The server may have served an old forecast, so its own time tells the age.
  return { ...read, data, place, savedAt: forecast?.fetchedAt ?? null };
}
