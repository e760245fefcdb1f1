import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Store from 'lucide-react-native/icons/store';

import type { TabName } from '@/types/routes';
import type { LucideIcon } from 'lucide-react-native';

export const TABS: { name: TabName; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Forum', icon: MessagesSquare },
  { name: 'Prices', icon: ChartLine },
  { name: 'News', icon: Newspaper },
  { name: 'Market', icon: Store },
];

export function isTab(name: string): name is TabName {
  return TABS.some(tab => tab.name === name);
}
