import { useFormat } from '@/i18n';

import type { Reading } from '@duocmua/domain/weather';

const UNITS = {
  temperature: { decimals: 0, suffix: '°' },
  humidity: { decimals: 0, suffix: '%' },
  wind: { decimals: 1, suffix: '\u00a0m/s' },
  rain: { decimals: 1, suffix: '\u00a0mm' },
};

/** A reading with its unit, or a dash where it is unknown. */
export function useReadingText(): (unit: keyof typeof UNITS, value: Reading) => string {
  const format = useFormat();
  return (unit, value) =>
    value === null
      ? '—'
      : format.number(value, UNITS[unit].decimals) + UNITS[unit].suffix;
}
