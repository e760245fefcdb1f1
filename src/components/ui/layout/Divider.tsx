import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import type { ReactElement } from 'react';

export function Divider({ inset }: { inset?: boolean }): ReactElement {
  return <View style={[styles.line, inset && styles.inset]} />;
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.line },
  inset: { marginHorizontal: space.lg },
});
