import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const REASON_ICONS = {
  scam: ShieldAlert,
  harmful: TriangleAlert,
  abuse: MessageSquareX,
  spam: Megaphone,
  other: CircleEllipsis,
};
