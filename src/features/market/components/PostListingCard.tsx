import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { InviteCard } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { MarketId } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

/** Invites a listing, and says what the market that it heads is for. */
export function PostListingCard({ market }: { market?: MarketId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <InviteCard
      icon={Plus}
      title={t('market.post')}
      text={market && t(`market.purpose.${market}`)}
      onPress={() => navigation.navigate('NewListing', market && { market })}
    />
  );
}
