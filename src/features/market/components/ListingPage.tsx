import { Loaded, Page, SavedCopyBanner } from '@/components/ui';
import { HiddenNote } from '@/features/moderation';
import { PhotoGallery } from '@/features/photos';
import { useAppNavigation } from '@/features/shell';

import { ContactButton } from './ContactButton';
import { ListingStory } from './ListingStory';
import { OfferCard } from './OfferCard';
import { OwnActions } from './OwnActions';

import type { ReadState } from '@/types/loading';
import type { Listing, ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

type Props = { row: ListingRow; read: ReadState<Listing | null>; isOwn: boolean };

export function ListingPage({ row, read, isOwn }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { data, failure } = read;
  const photoUrls = data?.photoUrls ?? (row.photoUrl ? [row.photoUrl] : []);
  const footer = isOwn ? (
    <OwnActions
      listing={row}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
    />
  ) : (
    <ContactButton listing={row} />
  );
  return (
    <>
      {data && failure && <SavedCopyBanner {...read} failure={failure} />}
      <Page refresh={read} footer={footer}>
        <HiddenNote reason={data?.hiddenReason ?? null} />
        {photoUrls.length > 0 && <PhotoGallery urls={photoUrls} />}
        <OfferCard listing={row} isOwn={isOwn} />
        <Loaded compact quiet state={read}>
          {listing => <ListingStory listing={listing} />}
        </Loaded>
      </Page>
    </>
  );
}
