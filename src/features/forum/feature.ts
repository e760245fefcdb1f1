import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { ReplySender } from './components/ReplySender';
import { ForumScreen } from './screens/ForumScreen';
import { MyTopicsScreen } from './screens/MyTopicsScreen';
import { NewTopicScreen } from './screens/NewTopicScreen';
import { TopicScreen } from './screens/TopicScreen';

import type { AppFeature, Gate } from '@/types/routes';

type ForumRoutes = {
  Forum: undefined;
  Topic: { topicId: string };
  NewTopic: { crop?: string } | undefined;
  MyTopics: undefined;
};

declare module '@/types/routes' {
  interface Routes extends ForumRoutes {}
}

const tab = 'Forum';
const gate: Gate = { needs: 'member', title: 'forum.name', reason: 'forum.signInReason' };

export const forum: AppFeature<ForumRoutes> = {
  screens: {
    Forum: { screen: () => ForumScreen, path: 'forum', tab, gate },
    Topic: { screen: () => TopicScreen, path: 'topics/:topicId', tab, gate },
    NewTopic: { screen: () => NewTopicScreen, path: 'forum/new', tab, gate },
    MyTopics: {
      screen: () => MyTopicsScreen,
      path: 'forum/mine',
      tab,
      gate,
      menu: { section: 'mine', label: 'forum.view.mine', icon: MessagesSquare },
    },
  },
  worker: () => ReplySender,
};
