import Droplets from 'lucide-react-native/icons/droplets';
import Package from 'lucide-react-native/icons/package';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import Wheat from 'lucide-react-native/icons/wheat';

import type { EventType } from '@duocmua/domain/trace';
import type { LucideIcon } from 'lucide-react-native';

export const EVENT_ICONS: Record<EventType, LucideIcon> = {
  sowing: Sprout,
  fertilizing: Droplets,
  spraying: SprayCan,
  harvest: Wheat,
  packing: Package,
  shipping: Truck,
};
