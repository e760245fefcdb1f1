import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { colors, tones } from '@/theme';

import type { Tone } from '@/theme';
import type { ReactElement } from 'react';

type Props = { side: number; percent: number; tone: Tone };

export function Arc({ side, percent, tone }: Props): ReactElement {
  const strokeWidth = side / 11;
  const centre = side / 2;
  const r = centre - strokeWidth / 2;
  const around = 2 * Math.PI * r;
  const circle = { cx: centre, cy: centre, r, strokeWidth, fill: 'none' };
  return (
    <View style={styles.fromTop}>
      <Svg width={side} height={side}>
        <Circle {...circle} stroke={colors.sunken} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].solid}
            strokeLinecap="round"
            strokeDasharray={[(around * percent) / 100, around]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fromTop: { transform: [{ rotate: '-90deg' }] } });
