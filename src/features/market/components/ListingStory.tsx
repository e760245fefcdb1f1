import { useTranslation } from 'react-i18next';

import { AuthorLine, Card, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { Listing } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

/** The seller, and what they say of the goods. */
export function ListingStory({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seller = {
    authorName: listing.sellerName,
    authorAvatarUrl: listing.sellerAvatarUrl,
    authorIsExpert: false,
  };
  return (
    <Card>
      <AuthorLine
        author={seller}
        detail={t('market.postedAgo', { age: format.age(listing.renewedAt) })}
      />
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
    </Card>
  );
}
