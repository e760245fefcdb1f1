import { isOnSale } from '@duocmua/domain/market';
import { provinceName } from '@duocmua/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Fact, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

import { useOffer } from '../hooks/useOffer';

import { MARKET_ICONS } from './marketIcons';
import { Standing } from './Standing';

import type { ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

type Props = { listing: ListingRow; isOwn: boolean };

export function OfferCard({ listing, isOwn }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { price, quantity } = useOffer(listing);
  const { title, market, province } = listing;
  return (
    <Card testID="offer">
      {(isOwn || !isOnSale(listing, now)) && <Standing listing={listing} />}
      <Column gap="xs">
        <Text heading variant="title">
          {title}
        </Text>
        <Text variant="headline" color="brand">
          {price}
        </Text>
      </Column>
      <Divider />
      <Fact icon={Package} label={t('market.field.quantity')} value={quantity} />
      <Fact
        icon={MapPin}
        label={t('market.field.province')}
        value={provinceName(province)}
      />
      <Fact
        icon={MARKET_ICONS[market]}
        label={t('market.name')}
        value={t(`market.tab.${market}`)}
      />
    </Card>
  );
}
