import { MARKETS } from '@duocmua/domain/market';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLocal, useList } from '@/api';
import {
  Chip,
  Guidance,
  PagedList,
  ProvinceFilter,
  Row,
  SearchBar,
  Tabs,
} from '@/components/ui';
import { useWithoutBlocked } from '@/features/moderation';
import { NoMatch } from '@/features/search';
import { useAppNavigation } from '@/features/shell';

import { listingList, listingSearch, marketChoice } from '../services/sources';

import { LISTING_SKELETON, ListingCard } from './ListingCard';
import { MARKET_ICONS } from './marketIcons';
import { PostListingCard } from './PostListingCard';

import type { ListingRow, MarketId } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

type Choice = typeof marketChoice.initial;

const EVERY_MARKET = 'all';

const renderRow = (listing: ListingRow): ReactElement => (
  <ListingCard listing={listing} />
);

function choose(changes: Partial<Choice>): void {
  changeLocal(marketChoice, choice => ({ ...choice, ...changes }));
}

export function MarketPane({ market, province }: Choice): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A buyer can't know which market a seller chose, so a search starts over all four.
  const [{ text, within }, setSearch] = useState({
    text: '',
    within: null as MarketId | null,
  });
  const isSearching = text !== '';
  const listed = useList(listingList, { market, province }, { skip: isSearching });
  const found = useList(
    listingSearch,
    { text, filters: { market: within, province } },
    { skip: !isSearching },
  );
  const shown = useWithoutBlocked(isSearching ? found : listed);

  function pickTab(tab: MarketId | typeof EVERY_MARKET): void {
    const picked = tab === EVERY_MARKET ? null : tab;
    setSearch({ text, within: isSearching ? picked : null });
    choose({ market: picked ?? market });
  }

  function widen(): void {
    setSearch({ text, within: null });
    choose({ province: null });
  }

  const tabs = MARKETS.map(value => ({ value, label: t(`market.tab.${value}`) }));
  const empty = isSearching ? (
    <NoMatch
      text={text}
      widen={
        within || province
          ? { label: t('market.searchEverywhere'), onPress: widen }
          : undefined
      }
    />
  ) : (
    <Guidance
      compact
      icon={MARKET_ICONS[market]}
      title={t(province ? 'market.noneHere' : 'market.none')}
      text={t('market.noneText')}
      link={province ? { label: t('market.seeEverywhere'), onPress: widen } : undefined}
    />
  );
  const header = (
    <>
      <SearchBar
        label={t('market.search')}
        onSearch={typed => setSearch({ text: typed, within: typed ? within : null })}
      />
      {!isSearching && <PostListingCard market={market} />}
      <Row spread wrap gap="none">
        <ProvinceFilter
          value={province}
          onChange={picked => choose({ province: picked })}
        />
        <Chip
          icon={Tags}
          label={t('market.mineBriefly')}
          onPress={() => navigation.navigate('MyListings')}
        />
      </Row>
    </>
  );

  return (
    <>
      <Tabs<MarketId | typeof EVERY_MARKET>
        options={
          isSearching ? [{ value: EVERY_MARKET, label: t('common.all') }, ...tabs] : tabs
        }
        value={isSearching ? (within ?? EVERY_MARKET) : market}
        onChange={pickTab}
      />
      <PagedList
        state={shown}
        renderRow={renderRow}
        skeleton={LISTING_SKELETON}
        header={header}
        empty={empty}
      />
    </>
  );
}
