import MessageCircle from 'lucide-react-native/icons/message-circle';

import { MessageSender } from './components/MessageSender';
import { ChatsScreen } from './screens/ChatsScreen';
import { ThreadScreen } from './screens/ThreadScreen';

import type { AppFeature, Gate } from '@/types/routes';

type ChatRoutes = { Chats: undefined; Thread: { threadId: string } };

declare module '@/types/routes' {
  interface Routes extends ChatRoutes {}
}

const tab = 'Market';
const gate: Gate = { needs: 'member', title: 'chat.name', reason: 'chat.signInReason' };

export const chat: AppFeature<ChatRoutes> = {
  screens: {
    Chats: {
      screen: () => ChatsScreen,
      path: 'chats',
      tab,
      gate,
      menu: { section: 'mine', label: 'chat.name', icon: MessageCircle },
    },
    Thread: { screen: () => ThreadScreen, path: 'chats/:threadId', tab, gate },
  },
  worker: () => MessageSender,
};
