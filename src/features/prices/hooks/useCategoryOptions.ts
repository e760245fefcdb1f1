import { PRICE_CATEGORIES } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui';
import type { PriceCategory } from '@duocmua/domain/prices';

export function useCategoryOptions(): Option<PriceCategory>[] {
  const { t } = useTranslation();
  return PRICE_CATEGORIES.map(value => ({ value, label: t(`prices.category.${value}`) }));
}
