import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Text } from '../basics/Text';
import { Divider } from '../layout/Divider';

import type { ReactElement, ReactNode } from 'react';

type Props<Item> = {
  row: Item;
  renderRow(row: Item): ReactNode;
  /** Set on the first row of a section. */
  title: string | undefined;
  divided: boolean;
  opensGroup: boolean;
  closesGroup: boolean;
};

function Cell<Item>({
  row,
  renderRow,
  title,
  divided,
  opensGroup,
  closesGroup,
}: Props<Item>): ReactElement {
  return (
    <View style={closesGroup && styles.spaced}>
      {title ? (
        <Text heading variant="heading" color="inkSoft" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View
        style={
          divided && [
            styles.joined,
            opensGroup && styles.first,
            closesGroup && styles.last,
          ]
        }
      >
        {!opensGroup && <Divider inset />}
        {renderRow(row)}
      </View>
    </View>
  );
}

// `memo` forgets a component's type parameter.
export const ListCell = memo(Cell) as typeof Cell;

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.md },
  title: { paddingTop: space.xs, paddingBottom: space.sm },
  joined: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.row, borderTopRightRadius: radius.row },
  last: { borderBottomLeftRadius: radius.row, borderBottomRightRadius: radius.row },
});
