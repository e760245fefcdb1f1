import { StyleSheet } from 'react-native';
import { Text as NativeText } from 'react-native';

import { colors, FONT_SCALE_CAP, typeScale } from '@/theme';

import type { ColorRole, TypeVariant } from '@/theme';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

type Props = TextProps & {
  variant?: TypeVariant;
  color?: ColorRole;
  centered?: boolean;
  /** Lets a screen reader jump to it. */
  heading?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  fill?: boolean;
};

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  heading,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={FONT_SCALE_CAP}
      style={[
        typeScale[variant],
        { color: colors[color] },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
