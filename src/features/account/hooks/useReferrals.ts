import { useEffect, useRef } from 'react';

import { refreshSources, useList } from '@/api';

import { referralsSource } from '../services/referrals';

import type { ListState } from '@/types/loading';
import type { Member, Referral } from '@duocmua/domain/accounts';

/** The count on the account is live, and the list follows it. */
export function useReferrals({ id, referralCount }: Member): ListState<Referral> {
  const listedCount = useRef(referralCount);
  useEffect(() => {
    if (listedCount.current !== referralCount) {
      listedCount.current = referralCount;
      refreshSources(referralsSource);
    }
  }, [referralCount]);
  return useList(referralsSource, id);
}
