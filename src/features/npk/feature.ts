import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { MixScreen } from './screens/MixScreen';
import { MyMixesScreen } from './screens/MyMixesScreen';
import { NpkScreen } from './screens/NpkScreen';

import type { AppFeature, Gate } from '@/types/routes';

type NpkRoutes = { Npk: undefined; MyMixes: undefined; Mix: { mixId: string } };

declare module '@/types/routes' {
  interface Routes extends NpkRoutes {}
}

const gate: Gate = { needs: 'member', title: 'npk.myMixes', reason: 'npk.signInReason' };

export const npk: AppFeature<NpkRoutes> = {
  screens: {
    Npk: { screen: () => NpkScreen, path: 'npk' },
    MyMixes: {
      screen: () => MyMixesScreen,
      path: 'mixes',
      gate,
      menu: { section: 'mine', label: 'npk.myMixes', icon: FlaskConical },
    },
    Mix: { screen: () => MixScreen, path: 'mixes/:mixId', gate },
  },
};
