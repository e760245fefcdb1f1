import Animated, { css } from 'react-native-reanimated';

import { size } from '@/theme';

import { Arc } from './Arc';
import { meterAccess } from './meter';

import type { ReactElement } from 'react';

/** A large turning ring, for a wait of unknown length. */
export function BusyRing({ label }: { label: string }): ReactElement {
  return (
    <Animated.View style={styles.turning} {...meterAccess(label)}>
      <Arc side={size.disc.xl} percent={30} tone="green" />
    </Animated.View>
  );
}

const styles = css.create({
  turning: {
    alignSelf: 'center',
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
    animationDuration: 1100,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
