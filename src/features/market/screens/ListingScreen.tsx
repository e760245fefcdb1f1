import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

import { Guidance, Loaded } from '@/components/ui';
import { BlockedGuard, PostMenu } from '@/features/moderation';
import { useItemNotices } from '@/features/notices';
import { useMemberId } from '@/features/session';
import { StackHeader, useOpenTab } from '@/features/shell';

import { ListingPage } from '../components/ListingPage';
import { useListing } from '../hooks/useListing';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

const UNNAMED = { sellerName: '', sellerAvatarUrl: null };

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { listingId } = route.params;
  const { row, ...read } = useListing(listingId);
  const isOwn = useMemberId() === row?.sellerId;
  useItemNotices(listingId, { awaitsAnswer: isOwn });

  const gone = (
    <Guidance
      icon={PackageX}
      tone="grey"
      title={t('market.gone')}
      text={t('market.goneText')}
      action={{ label: t('market.seeOthers'), onPress: () => openTab('Market') }}
    />
  );

  return (
    <>
      <StackHeader
        title={t('market.listing')}
        actions={read.data && <PostMenu type="listing" post={read.data} />}
      />
      {row ? (
        <BlockedGuard post={read.data ?? { ...row, ...UNNAMED }}>
          <ListingPage row={row} read={read} isOwn={isOwn} />
        </BlockedGuard>
      ) : (
        <Loaded state={read} missing={gone}>
          {() => null}
        </Loaded>
      )}
    </>
  );
}
