import { useAppNavigation, useToastAction } from '@/features/shell';

import { threadAbout } from '../services/threads';

import type { Action } from '@/api';

/** Opens the member's thread with a listing's seller. */
export function useContact(listing: { id: string; sellerId: string }): Action<[]> {
  const navigation = useAppNavigation();
  return useToastAction(async () => {
    const threadId = await threadAbout(listing.id, listing.sellerId);
    if (navigation.isFocused()) {
      // The listing may have been opened from this very thread.
      navigation.navigate('Thread', { threadId }, { pop: true });
    }
  });
}
