import { StyleSheet, View } from 'react-native';

import { size } from '@/theme';

import { Text } from '../basics/Text';

import { Arc } from './Arc';
import { percentOf, meterAccess } from './meter';

import type { MeterProps } from './meter';
import type { ReactElement } from 'react';

/** A ring with its percentage inside. */
export function RingMeter({ value, label, tone = 'green' }: MeterProps): ReactElement {
  const percent = percentOf(value);
  return (
    <View style={styles.ring} {...meterAccess(label, percent)}>
      <Arc side={size.disc.lg} percent={percent} tone={tone} />
      <Text
        variant="smallStrong"
        color={tone}
        allowFontScaling={false}
        style={styles.figure}
      >{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: size.disc.lg, alignItems: 'center', justifyContent: 'center' },
  figure: { position: 'absolute' },
});
