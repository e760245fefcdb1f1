import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

import type { ListingRow } from '@duocmua/domain/market';

const QUANTITY_DECIMALS = 6;

/** A listing's price and quantity in words: "6.800 ₫/kg" and "2,5 tấn". */
export function useOffer({ price, unit, quantity }: ListingRow): {
  price: string;
  quantity: string;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const unitFor = (count: number): string => t(`market.unit.${unit}`, { count });
  return {
    price:
      price === null ? t('market.negotiable') : `${format.money(price)}/${unitFor(1)}`,
    quantity: `${format.number(quantity, QUANTITY_DECIMALS)} ${unitFor(quantity)}`,
  };
}
