import { dayOf, formatDay } from '@duocmua/domain/dates';
import { expiresAt, listingState, mayRenew } from '@duocmua/domain/market';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useAppNavigation, useDeletion, useToastAction } from '@/features/shell';

import { deleteListing, markSold, renewListing } from '../services/listings';

import type { SheetOption } from '@/components/ui';
import type { ListingRow } from '@duocmua/domain/market';

type OwnActions = {
  /** What the seller most likely wants next. */
  main: SheetOption;
  all: SheetOption[];
  isBusy: boolean;
};

export function useOwnActions(listing: ListingRow, onDeleted?: () => void): OwnActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status } = listing;
  const selling = useToastAction(async () => {
    await markSold(id);
    showToast(t('market.markedSold'));
  });
  const renewing = useToastAction(async () => {
    const end = expiresAt({ ...listing, ...(await renewListing(id)) });
    showToast(t('market.renewed', { day: formatDay(dayOf(end)) }));
  });
  const deletion = useDeletion(
    { title: t('market.deleteQuestion'), text: t('market.deleteEffect') },
    async () => {
      await deleteListing(id);
      onDeleted?.();
    },
  );

  const edit = {
    label: t('market.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('EditListing', { listingId: id }),
  };
  const sell = { label: t('market.markSold'), icon: CircleCheck, onPress: selling.run };
  const renew = {
    label: t(status === 'sold' ? 'market.sellAgain' : 'market.renew'),
    icon: RefreshCw,
    onPress: renewing.run,
  };
  const remove = {
    label: t('market.delete'),
    icon: Trash,
    danger: true,
    onPress: deletion.run,
  };
  const now = Date.now();
  const mains = {
    active: sell,
    expiring: renew,
    expired: renew,
    sold: renew,
    hidden: edit,
  };

  return {
    main: mains[listingState(listing, now)],
    all: [
      edit,
      ...(mayRenew(listing, now) ? [renew] : []),
      ...(status === 'sold' ? [] : [sell]),
      remove,
    ],
    isBusy: selling.isBusy || renewing.isBusy || deletion.isBusy,
  };
}
