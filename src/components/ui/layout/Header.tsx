import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/theme';

import { IconButtonColor } from '../basics/IconButton';
import { Text } from '../basics/Text';

import type { ReactElement, ReactNode } from 'react';

type Props = {
  title: string;
  subtitle?: string;
  /** The menu or back `IconButton`. Icon buttons turn white here by themselves. */
  left?: ReactNode;
  actions?: ReactNode;
};

export function Header({ title, subtitle, left, actions }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <IconButtonColor value="onBrand">
      <View style={[styles.bar, { paddingTop: top, minHeight: top + size.header }]}>
        {left}
        <View style={[styles.titles, !left && styles.alone]}>
          <Text
            heading
            variant={subtitle ? 'title' : 'screenTitle'}
            color="onBrand"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="onBrandSoft" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </IconButtonColor>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.brand,
  },
  titles: { flex: 1, padding: space.xs },
  alone: { paddingLeft: space.md },
});
