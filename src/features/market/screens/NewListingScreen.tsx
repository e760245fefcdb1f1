import { marketField } from '@duocmua/domain/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { ListingForm } from '../components/ListingForm';
import { postListing } from '../services/listings';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

const BLANK = { title: '', price: '', quantity: '', description: '' };

export function NewListingScreen({
  navigation,
  route,
}: ScreenProps<'NewListing'>): ReactElement {
  const { t } = useTranslation();
  const { province } = useMember();
  const market = marketField.safeParse(route.params?.market).data ?? 'produce';
  // Starts the form afresh where it lands while another screen covers it.
  const [postedId, setPostedId] = useState<string>();

  function onSaved(listingId: string): void {
    showToast(t('market.posted'));
    if (navigation.isFocused()) {
      navigation.replace('Listing', { listingId });
    } else {
      setPostedId(listingId);
    }
  }

  return (
    <>
      <StackHeader title={t('market.post')} />
      <ListingForm
        key={postedId}
        draftName="listing"
        defaults={{ ...BLANK, market, unit: 'kg', province, photos: [] }}
        submitLabel={t('market.submit')}
        save={postListing}
        onSaved={onSaved}
      />
    </>
  );
}
