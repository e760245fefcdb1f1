import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { DetailLine } from '../basics/DetailLine';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Column } from '../layout/Flex';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';

type Props = {
  label: string;
  /** A second line: the present value, or what the row does. */
  detail?: string;
  icon?: LucideIcon;
  /** In the icon's place: an avatar or a disc. */
  leading?: ReactNode;
  /** In the chevron's place; null for nothing. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?(): void;
} & Pick<PressableProps, 'role' | 'aria-checked'>;

export function MenuRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  ...access
}: Props): ReactElement {
  const face = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={danger ? 'red' : 'brand'} />}
      <Column gap="none" fill>
        <Text variant="bodyMedium" color={danger ? 'red' : 'ink'}>
          {label}
        </Text>
        <DetailLine text={detail} />
      </Column>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size="sm" color="outline" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row} {...access}>
      {face}
    </Tappable>
  ) : (
    <View style={styles.row}>{face}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
  },
});
