import Check from 'lucide-react-native/icons/check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/theme';
import type { SprayRating } from '@duocmua/domain/weather';
import type { LucideIcon } from 'lucide-react-native';

export const SPRAY_LOOKS: Record<SprayRating, { icon: LucideIcon; tone: Tone }> = {
  good: { icon: Check, tone: 'green' },
  caution: { icon: TriangleAlert, tone: 'amber' },
  poor: { icon: Wind, tone: 'amber' },
  avoid: { icon: X, tone: 'red' },
  night: { icon: Moon, tone: 'grey' },
  unknown: { icon: CircleHelp, tone: 'grey' },
};
