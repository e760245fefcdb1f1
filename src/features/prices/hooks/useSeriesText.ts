import { itemName, unitName } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';

import { useFormat, useLanguage } from '@/i18n';

import type { Series } from '@duocmua/domain/prices';

/** "Urê Cà Mau", "Mỗi bao 50 kg" and "Miền Tây (ĐBSCL)". */
export function useSeriesText(
  series: Series,
): Record<'name' | 'unit' | 'region', string> {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    name: itemName(series.item, language),
    unit: t('prices.per', { unit: unitName(series.unit, language) }),
    region: useFormat().region(series.regionCode),
  };
}
