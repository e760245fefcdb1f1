import { DrawerActions, StackActions } from '@react-navigation/native';

import { useAppNavigation } from '@/features/shell';
import { useStableCallback } from '@/hooks/useStableCallback';

import { markOneRead } from '../services/inbox';
import { isOpen } from '../services/itemInView';

import type { RouteName, Routes } from '@/types/routes';
import type { Notice, NoticeTarget } from '@duocmua/domain/notices';

type Destination = { [Name in RouteName]: [Name, Routes[Name]] }[RouteName];

const DESTINATIONS: Record<NoticeTarget['type'], (id: string) => Destination> = {
  topic: topicId => ['Topic', { topicId }],
  question: questionId => ['Question', { questionId }],
  thread: threadId => ['Thread', { threadId }],
  listing: listingId => ['Listing', { listingId }],
  profile: () => ['Profile', undefined],
  rules: () => ['CommunityRules', undefined],
};

export function useOpenNotice(): (
  notice: Pick<Notice, 'id' | 'target' | 'isRead'>,
) => void {
  const navigation = useAppNavigation();
  return useStableCallback(({ id, target, isRead }) => {
    navigation.dispatch(DrawerActions.closeDrawer());
    if (!isOpen(target.id)) {
      const [name, params] = DESTINATIONS[target.type](target.id);
      // Pushed, so that a reply half written on another topic's screen stays as it is.
      navigation.dispatch(StackActions.push(name, params));
    }
    if (!isRead) {
      markOneRead(id);
    }
  });
}
