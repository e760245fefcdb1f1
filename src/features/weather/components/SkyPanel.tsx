import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDevice } from '@/device';
import { colors, space } from '@/theme';

import type { ReactElement, ReactNode } from 'react';

const GREENS = [colors.brandBright, colors.brandDeep];
const TERRACES = [
  'M0 30Q25 18 55 26T100 12V40H0z',
  'M0 36Q35 24 65 32T100 24V40H0z',
  'M30 40Q65 30 100 35V40z',
];

/** The green top of a weather card, with terraced fields along its foot. */
export function SkyPanel({ children }: { children: ReactNode }): ReactElement {
  const { Gradient } = useDevice();
  return (
    <View style={styles.panel}>
      <Gradient colors={GREENS} style={StyleSheet.absoluteFill} />
      <View aria-hidden style={styles.fields}>
        <Svg width="100%" height="100%" viewBox="0 0 100 40" preserveAspectRatio="none">
          {TERRACES.map(outline => (
            <Path key={outline} d={outline} fill={colors.brandBright} opacity={0.35} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.brand,
  },
  fields: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '60%' },
});
