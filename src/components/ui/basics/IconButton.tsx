import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, shadow, size, space } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

import type { Action } from './types';
import type { ColorRole } from '@/theme';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

const GROUNDS = { plain: undefined, white: colors.card, brand: colors.brand };

type Props = Required<Action> & {
  /** `white` is a disc that stands out over a photo; `brand` is a green one. */
  variant?: keyof typeof GROUNDS;
  color?: ColorRole;
  filled?: boolean;
  count?: number | 'some';
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A dark surface, such as the header, sets this for the icon buttons on it. */
export const IconButtonColor = createContext<ColorRole>('inkSoft');

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  filled,
  count = 0,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const usual = {
    plain: useContext(IconButtonColor),
    white: 'ink',
    brand: 'onBrand',
  } as const;
  const tint = color ?? usual[variant];
  return (
    <Tappable
      aria-label={
        count
          ? t(count === 'some' ? 'ui.withSomeUnread' : 'ui.withUnread', {
              label,
              unread: count,
            })
          : label
      }
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.centre, disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.centre,
          styles.disc,
          variant === 'white' && shadow.card,
          { backgroundColor: GROUNDS[variant] },
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tint]} />
        ) : (
          <Icon icon={icon} color={tint} filled={filled} />
        )}
      </View>
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: size.disc.md, height: size.disc.md, borderRadius: radius.round },
  disabled: { opacity: 0.4 },
  count: { position: 'absolute', top: space.xxs, right: space.xxs },
});
