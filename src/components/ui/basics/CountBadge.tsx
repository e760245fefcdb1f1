import { StyleSheet, View } from 'react-native';

import { colors, radius, space, tones } from '@/theme';

import { Text } from './Text';

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

const MOST_SHOWN = 99;

type Props = { count: number; orMore?: boolean; style?: StyleProp<ViewStyle> };

/** An unread count; nothing at zero. */
export function CountBadge({ count, orMore, style }: Props): ReactElement | null {
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onBrand">
        {orMore || count > MOST_SHOWN ? `${Math.min(count, MOST_SHOWN)}+` : count}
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
});
