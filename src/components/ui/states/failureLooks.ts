import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/theme';
import type { FailureKind } from '@/types/loading';
import type { LucideIcon } from 'lucide-react-native';

/** A lost signal is everyday in a field, so it warns in amber and doesn't alarm in red. */
export const FAILURE_LOOKS: Record<FailureKind, { icon: LucideIcon; tone: Tone }> = {
  offline: { icon: WifiOff, tone: 'amber' },
  unreachable: { icon: CloudOff, tone: 'amber' },
  signedOut: { icon: Lock, tone: 'blue' },
  denied: { icon: Lock, tone: 'red' },
  notFound: { icon: SearchX, tone: 'grey' },
  invalid: { icon: CircleAlert, tone: 'red' },
  conflict: { icon: RefreshCw, tone: 'amber' },
  rateLimited: { icon: Clock, tone: 'amber' },
  unknown: { icon: CircleAlert, tone: 'red' },
};
