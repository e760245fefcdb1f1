import { StyleSheet, View } from 'react-native';

import { colors, shadow, space } from '@/theme';

import { useBottomEdge } from './useBottomEdge';

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { inset } = useBottomEdge();
  return <View style={[styles.footer, { paddingBottom: space.md + inset }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: {
    ...shadow.upward,
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.card,
  },
});
