import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GradientProps } from '@/device';

export function Gradient({ colors, style }: GradientProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <svg width="100%" height="100%">
        <linearGradient id={id} x2="0" y2="1">
          {colors.map((color, index) => (
            <stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${id})`} />
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
