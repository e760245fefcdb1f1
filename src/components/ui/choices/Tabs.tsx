import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

import { useChosenInView } from './useChosenInView';

import type { Option } from '../basics/types';
import type { ReactElement } from 'react';

type Props<Value extends string> = {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange(value: Value): void;
};

/** Short labels share the width; long ones scroll. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { scroller, trackItem } = useChosenInView(value);
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map(({ value: own, label, count }) => (
          <Tappable
            key={own}
            role="tab"
            aria-selected={own === value}
            onPress={() => onChange(own)}
            onLayout={trackItem(own)}
            style={styles.tab}
          >
            <Text variant="heading" color={own === value ? 'brand' : 'inkSoft'}>
              {count ? `${label} (${count})` : label}
            </Text>
            {own === value && <View style={styles.underline} />}
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.page,
  },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  underline: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: radius.round,
    borderTopRightRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
