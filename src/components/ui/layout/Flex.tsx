import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

type Props = ViewProps & {
  gap?: keyof typeof space | 'none';
  /** Takes the free room of its parent. */
  fill?: boolean;
};

export function Column({ gap = 'md', fill, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]}
      {...rest}
    />
  );
}

type RowProps = Props & { wrap?: boolean; spread?: boolean; top?: boolean };

export function Row({
  gap = 'sm',
  wrap,
  spread,
  top,
  style,
  ...rest
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        // Inline like the gap, which in a browser would win over a style sheet.
        wrap && [styles.wrap, { rowGap: space.xs }],
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
