import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space } from '@/theme';

import { IconDisc } from '../basics/IconDisc';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  icon: LucideIcon;
  label: string;
  /** Puts the label beside the icon, for two tiles across. */
  wide?: boolean;
  onPress?(): void;
};

/** A shortcut, or without `onPress` a tip. It belongs in a `TileRow`. */
export function IconTile({ icon, label, wide, onPress }: Props): ReactElement {
  const style = [styles.tile, wide && styles.wide];
  const face = (
    <>
      <IconDisc icon={icon} />
      <Text
        variant={onPress ? 'smallStrong' : 'smallMedium'}
        centered={!wide}
        fill={wide}
      >
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {face}
    </Tappable>
  ) : (
    <View style={style}>{face}</View>
  );
}

/** Two or three tiles of one width and height. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    ...shadow.card,
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  wide: { flexDirection: 'row', paddingLeft: space.sm, paddingRight: 0 },
});
