import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme';

import type { ReactElement } from 'react';

type Props = {
  columns: number;
  /** Keyed. Each fills its cell. */
  children: ReactElement[];
};

export function PhotoGrid({ columns, children }: Props): ReactElement | null {
  const aspectRatio = columns > 2 ? 1 : 4 / 3;
  return children.length === 0 ? null : (
    <View style={styles.grid}>
      {children.map(child => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        >
          <View style={[styles.tile, { aspectRatio }]}>{child}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { borderRadius: radius.row, overflow: 'hidden' },
});
