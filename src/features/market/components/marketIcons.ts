import Handshake from 'lucide-react-native/icons/handshake';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import Wheat from 'lucide-react-native/icons/wheat';

import type { MarketId } from '@duocmua/domain/market';
import type { LucideIcon } from 'lucide-react-native';

export const MARKET_ICONS: Record<MarketId, LucideIcon> = {
  supplies: Sprout,
  wholesale: Truck,
  produce: Wheat,
  producers: Handshake,
};
