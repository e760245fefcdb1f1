import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tones } from '@/theme';

import { Text } from './Text';

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

const MOST_SHOWN = 99;

type Props = { count: number | 'some'; style?: StyleProp<ViewStyle> };

/** An unread count; nothing at zero, and a dot where nobody counted. */
export function CountBadge({ count, style }: Props): ReactElement | null {
  if (count === 'some') {
    return <View style={[styles.badge, styles.dot, style]} />;
  }
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onBrand">
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: tones.red.solid,
  },
  dot: { minWidth: 14, height: 14, margin: space.xs },
});
