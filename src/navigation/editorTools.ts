import SquarePen from 'lucide-react-native/icons/square-pen';

import { EditorToolsScreen } from './menu/EditorToolsScreen';

import type { AppFeature } from '@/types/routes';

type EditorRoutes = { EditorTools: undefined };

declare module '@/types/routes' {
  interface Routes extends EditorRoutes {}
}

export const editorTools: AppFeature<EditorRoutes> = {
  screens: {
    EditorTools: {
      screen: () => EditorToolsScreen,
      path: 'editor',
      gate: { needs: 'editor', title: 'shell.editorTools' },
      menu: { section: 'work', label: 'shell.editorTools', icon: SquarePen },
    },
  },
};
