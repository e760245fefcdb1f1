import { MARKET_LIMITS } from '@duocmua/domain/market';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { LISTING_SKELETON, ListingCard } from '../components/ListingCard';
import { PostListingCard } from '../components/PostListingCard';
import { myListings } from '../services/sources';

import type { ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

const renderRow = (listing: ListingRow): ReactElement => (
  <ListingCard managed listing={listing} />
);

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const listings = useList(myListings, null);
  const empty = (
    <Guidance
      icon={Tags}
      title={t('market.noneOwn')}
      text={t('market.noneOwnText', { days: MARKET_LIMITS.lifeDays })}
    />
  );
  return (
    <>
      <StackHeader title={t('market.mine')} />
      <PagedList
        state={listings}
        renderRow={renderRow}
        skeleton={LISTING_SKELETON}
        header={<PostListingCard />}
        empty={empty}
      />
    </>
  );
}
