import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../ports';

export const clipboard: Clipboard = {
  copy: async text => SystemClipboard.setString(text),
  paste: () => SystemClipboard.getString(),
};
