import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, tones } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

import type { Action } from './types';
import type { ColorRole } from '@/theme';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Look = { ground: string; edge?: string; text: ColorRole };

const LOOKS = {
  filled: { ground: colors.brand, text: 'onBrand' },
  white: { ground: colors.card, text: 'brand' },
  outlined: { ground: colors.card, edge: colors.brand, text: 'brand' },
  link: { ground: colors.clear, text: 'brand' },
  danger: { ground: tones.red.solid, text: 'onBrand' },
  dangerLink: { ground: colors.clear, text: 'red' },
} satisfies Record<string, Look>;

type Props = Action & {
  variant?: keyof typeof LOOKS;
  /** Spins, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Smaller text and padding, for a card or a row. The target stays a thumb's size. */
  small?: boolean;
  /** Shares a row's width equally with its neighbours. */
  fill?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  icon,
  variant = 'filled',
  busy,
  disabled,
  small,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  const isBare = LOOKS[variant].ground === colors.clear;
  const {
    ground,
    edge = ground,
    text,
  }: Look = disabled
    ? { ground: isBare ? colors.clear : colors.sunken, text: 'inkFaint' }
    : LOOKS[variant];
  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        (small || fill || isBare) && styles.narrow,
        fill && styles.fill,
        { backgroundColor: ground, borderColor: edge },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!busy && icon && <Icon icon={icon} size="sm" color={text} />}
      <Text
        variant={small ? 'smallStrong' : 'heading'}
        color={text}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  narrow: { paddingHorizontal: space.sm },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
});
