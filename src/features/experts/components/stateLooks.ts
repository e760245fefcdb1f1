import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Tone } from '@/theme';
import type { QuestionState } from '@duocmua/domain/experts';
import type { LucideIcon } from 'lucide-react-native';

export const STATE_LOOKS: Record<QuestionState, { tone: Tone; icon: LucideIcon }> = {
  open: { tone: 'amber', icon: Hourglass },
  claimed: { tone: 'blue', icon: UserCheck },
  answered: { tone: 'green', icon: BadgeCheck },
  closed: { tone: 'grey', icon: Lock },
};
