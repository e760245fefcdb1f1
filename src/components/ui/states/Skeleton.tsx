import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Column } from '../layout/Flex';
import { meterAccess } from '../progress/meter';

import type { ReactElement } from 'react';

export type SkeletonShape = {
  count?: number;
  /** As tall as the real rows, so that nothing jumps when they come. */
  height?: number;
};

/** Still, since a shimmer costs a cheap phone the frames it needs to load. */
export function Skeleton({ count = 4, height = 104 }: SkeletonShape): ReactElement {
  const { t } = useTranslation();
  return (
    <Column {...meterAccess(t('common.loading'))}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]}>
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: {
    justifyContent: 'center',
    gap: space.md,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.sunken,
  },
  line: {
    width: '80%',
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
  },
  short: { width: '45%' },
});
