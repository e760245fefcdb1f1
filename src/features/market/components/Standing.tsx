import { dayOf, formatDay } from '@duocmua/domain/dates';
import { expiresAt, isOnSale, listingState } from '@duocmua/domain/market';
import { useTranslation } from 'react-i18next';

import { Pill, Row, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

import type { Tone } from '@/theme';
import type { ListingRow, ListingState } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

const TONES: Record<ListingState, Tone> = {
  active: 'green',
  expiring: 'amber',
  expired: 'grey',
  sold: 'grey',
  hidden: 'amber',
};

/** Whether a listing is on sale, and until when. */
export function Standing({ listing }: { listing: ListingRow }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const state = listingState(listing, now);
  return (
    <Row wrap gap="xs">
      <Pill tone={TONES[state]} label={t(`market.state.${state}`)} />
      {isOnSale(listing, now) && (
        <Text variant="small" color="inkSoft">
          {t('market.until', { day: formatDay(dayOf(expiresAt(listing))) })}
        </Text>
      )}
    </Row>
  );
}
