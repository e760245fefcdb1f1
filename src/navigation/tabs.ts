import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Store from 'lucide-react-native/icons/store';

import { SCREENS } from './features';

import type { TabName } from '@/types/routes';
import type { LucideIcon } from 'lucide-react-native';

const ALL: { name: TabName; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Forum', icon: MessagesSquare },
  { name: 'Prices', icon: ChartLine },
  { name: 'News', icon: Newspaper },
  { name: 'Market', icon: Store },
];

export const TABS = ALL.filter(tab => SCREENS.some(screen => screen.name === tab.name));

export function isTab(name: string): name is TabName {
  return TABS.some(tab => tab.name === name);
}
