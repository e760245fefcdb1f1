import { isOnSale } from '@duocmua/domain/market';
import { provinceName } from '@duocmua/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';

import { changeLocal } from '@/api';
import { Meta, RowCard, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { joinFacts, useFormat } from '@/i18n';

import { useOffer } from '../hooks/useOffer';
import { openedListing } from '../services/sources';

import { MARKET_ICONS } from './marketIcons';
import { OwnActions } from './OwnActions';
import { Standing } from './Standing';

import type { ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

type Props = {
  listing: ListingRow;
  /** Adds its state and the seller's actions. */
  managed?: boolean;
};

export const LISTING_SKELETON = { count: 3, height: 120 };

export function ListingCard({ listing, managed }: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const { price } = useOffer(listing);

  function open(): void {
    // A full phone can't keep the row, and still opens the listing.
    changeLocal(openedListing, () => listing).catch(() => undefined);
    navigation.navigate('Listing', { listingId: listing.id });
  }

  return (
    <RowCard
      title={listing.title}
      icon={MARKET_ICONS[listing.market]}
      photoUrl={listing.photoUrl}
      footer={managed && <OwnActions quiet listing={listing} />}
      onPress={open}
      testID="listing-row"
    >
      <Text variant="heading" color="brand">
        {price}
      </Text>
      {managed || !isOnSale(listing, Date.now()) ? (
        <Standing listing={listing} />
      ) : (
        <Meta
          icon={MapPin}
          text={joinFacts(provinceName(listing.province), format.age(listing.renewedAt))}
        />
      )}
    </RowCard>
  );
}
