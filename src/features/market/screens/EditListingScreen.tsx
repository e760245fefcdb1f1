import { listingAsTyped } from '@duocmua/domain/market';
import { useTranslation } from 'react-i18next';

import { sentPhoto, useRead } from '@/api';
import { Loaded, showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { ListingForm } from '../components/ListingForm';
import { editListing } from '../services/listings';
import { listingSource } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { Listing } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

export function EditListingScreen({
  navigation,
  route,
}: ScreenProps<'EditListing'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(listingSource, route.params.listingId);
  const isOwn = useMemberId() === read.data?.sellerId;

  function onSaved(): void {
    showToast(t('common.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderForm(listing: Listing): ReactElement {
    const typed = listingAsTyped(listing);
    return (
      <ListingForm
        key={listing.id}
        isEdit
        draftName={`listing/${listing.id}`}
        defaults={{ ...typed, photos: listing.photoUrls.map(sentPhoto) }}
        submitLabel={t('common.save')}
        save={(_draftId, content) => editListing(listing.id, content)}
        onSaved={onSaved}
      />
    );
  }

  return (
    <>
      <StackHeader title={t('market.edit')} />
      <Loaded quiet state={read.data && !isOwn ? { ...read, data: null } : read}>
        {renderForm}
      </Loaded>
    </>
  );
}
