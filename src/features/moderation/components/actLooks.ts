import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';

/** An editor's act looks the same in the log and in the member's notices. */
export const ACT_LOOKS = {
  postRestored: { icon: Eye, tone: 'green' },
  postKept: { icon: Check, tone: 'green' },
  postRemoved: { icon: Trash, tone: 'red' },
  articleTakenDown: { icon: EyeOff, tone: 'grey' },
  expertGranted: { icon: BadgeCheck, tone: 'green' },
  expertRevoked: { icon: BadgeX, tone: 'grey' },
  editorGranted: { icon: SquarePen, tone: 'blue' },
  editorRevoked: { icon: SquarePen, tone: 'grey' },
  banned: { icon: Ban, tone: 'red' },
  unbanned: { icon: LockOpen, tone: 'green' },
} as const;
