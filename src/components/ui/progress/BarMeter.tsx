import { StyleSheet, View } from 'react-native';

import { colors, radius, tones } from '@/theme';

import { percentOf, meterAccess } from './meter';

import type { MeterProps } from './meter';
import type { ReactElement } from 'react';

export function BarMeter({ value, label, tone = 'green' }: MeterProps): ReactElement {
  const percent = percentOf(value);
  return (
    <View style={styles.track} {...meterAccess(label, percent)}>
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.skeleton },
});
