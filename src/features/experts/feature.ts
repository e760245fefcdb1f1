import Inbox from 'lucide-react-native/icons/inbox';
import Asking from 'lucide-react-native/icons/message-circle-question-mark';

import { AnswerScreen } from './screens/AnswerScreen';
import { AskScreen } from './screens/AskScreen';
import { InboxScreen } from './screens/InboxScreen';
import { MyQuestionsScreen } from './screens/MyQuestionsScreen';
import { QuestionScreen } from './screens/QuestionScreen';

import type { AppFeature, Gate } from '@/types/routes';

type ExpertsRoutes = {
  Ask: { diagnosisId?: string } | undefined;
  MyQuestions: undefined;
  Question: { questionId: string };
  Inbox: undefined;
  Answer: { questionId: string };
};

declare module '@/types/routes' {
  interface Routes extends ExpertsRoutes {}
}

const tab = 'Forum';
const gate: Gate = {
  needs: 'member',
  title: 'experts.ask',
  reason: 'experts.signInReason',
};
const expertGate: Gate = { needs: 'expert', title: 'experts.inbox.title' };

export const experts: AppFeature<ExpertsRoutes> = {
  screens: {
    Ask: { screen: () => AskScreen, path: 'ask', tab, gate },
    MyQuestions: {
      screen: () => MyQuestionsScreen,
      path: 'questions',
      tab,
      gate,
      menu: { section: 'mine', label: 'experts.myQuestions', icon: Asking },
    },
    Question: {
      screen: () => QuestionScreen,
      path: 'questions/:questionId',
      tab,
      gate,
    },
    Inbox: {
      screen: () => InboxScreen,
      path: 'inbox',
      tab,
      gate: expertGate,
      menu: { section: 'work', label: 'experts.inbox.title', icon: Inbox },
    },
    Answer: {
      screen: () => AnswerScreen,
      path: 'questions/:questionId/answer',
      tab,
      gate: expertGate,
    },
  },
};
