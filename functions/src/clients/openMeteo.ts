import { FORECAST_DAYS } from '@duocmua/domain/weather';

import { bodyOf, guarded } from './http';
import { readReply, VARIABLES } from './openMeteoReply';

import type { Forecaster } from '../core/services';
import type { Series } from '@duocmua/domain/weather';

/** Reads the Open-Meteo protocol from the operator's own server. */
export function openMeteo({ url }: { url: string }): Forecaster {
  return {
    async at({ lat, lon }): Promise<Series> {
      const query = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        timezone: 'Asia/Ho_Chi_Minh',
        wind_speed_unit: 'ms',
        forecast_days: String(FORECAST_DAYS),
      });
      for (const [section, names] of Object.entries(VARIABLES)) {
        query.set(section, Object.values(names).join(','));
      }
      const response = await fetch(`${url}/v1/forecast?${query}`, guarded());
      return readReply((await bodyOf('The forecast server', response)).toString());
    },
  };
}
