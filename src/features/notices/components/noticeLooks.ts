import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { ACT_LOOKS } from '@/features/moderation';

import type { Tone } from '@/theme';
import type { NoticeKind } from '@duocmua/domain/notices';
import type { LucideIcon } from 'lucide-react-native';

export const NOTICE_LOOKS: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  ...ACT_LOOKS,
  reply: { icon: MessageSquareText, tone: 'green' },
  answer: { icon: GraduationCap, tone: 'green' },
  followUp: { icon: MessagesSquare, tone: 'green' },
  questionUnanswered: { icon: MessageCircleOff, tone: 'grey' },
  message: { icon: MessageCircle, tone: 'blue' },
  listingExpiring: { icon: CalendarClock, tone: 'amber' },
  postHidden: { icon: EyeOff, tone: 'amber' },
  paused: { icon: CirclePause, tone: 'amber' },
};
