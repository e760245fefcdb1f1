import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';

import { AuditLogScreen } from './screens/AuditLogScreen';
import { BlockedScreen } from './screens/BlockedScreen';
import { CommunityRulesScreen } from './screens/CommunityRulesScreen';
import { MemberScreen } from './screens/MemberScreen';
import { MembersScreen } from './screens/MembersScreen';
import { ReportQueueScreen } from './screens/ReportQueueScreen';

import type { AppFeature } from '@/types/routes';

type ModerationRoutes = {
  ReportQueue: undefined;
  Members: undefined;
  Member: { userId: string };
  AuditLog: undefined;
  Blocked: undefined;
  CommunityRules: undefined;
};

declare module '@/types/routes' {
  interface Routes extends ModerationRoutes {}
}

export const moderation: AppFeature<ModerationRoutes> = {
  screens: {
    ReportQueue: {
      screen: () => ReportQueueScreen,
      path: 'editor/reports',
      gate: { needs: 'editor', title: 'moderation.queue.title' },
      menu: { section: 'community', label: 'moderation.queue.title', icon: Flag },
    },
    Members: {
      screen: () => MembersScreen,
      path: 'editor/members',
      gate: { needs: 'editor', title: 'moderation.members.title' },
      menu: { section: 'community', label: 'moderation.members.title', icon: UsersRound },
    },
    Member: {
      screen: () => MemberScreen,
      path: 'editor/members/:userId',
      gate: { needs: 'editor', title: 'moderation.member.title' },
    },
    AuditLog: {
      screen: () => AuditLogScreen,
      path: 'editor/log',
      gate: { needs: 'editor', title: 'moderation.audit.title' },
      menu: { section: 'community', label: 'moderation.audit.title', icon: ScrollText },
    },
    Blocked: {
      screen: () => BlockedScreen,
      path: 'blocked',
      gate: { needs: 'member', title: 'moderation.blocked.title' },
      menu: { section: 'account', label: 'moderation.blocked.title', icon: UserRoundX },
    },
    CommunityRules: {
      screen: () => CommunityRulesScreen,
      path: 'rules',
      menu: { section: 'about', label: 'moderation.rules.title', icon: Handshake },
    },
  },
};
