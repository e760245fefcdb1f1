import { Image } from 'react-native';

import type { ReactElement } from 'react';

export function Logo({ side }: { side: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../../assets/logo.png')}
      style={{ width: side, height: side }}
    />
  );
}
