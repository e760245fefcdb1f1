import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

import type { Action } from '../basics/types';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

type Props = Action & {
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** Adds a chevron, for a chip that opens a sheet. */
  opens?: boolean;
  onLayout?: ViewProps['onLayout'];
};

export function Chip({
  label,
  icon,
  role = 'button',
  selected = false,
  opens,
  ...rest
}: Props): ReactElement {
  const color = selected ? 'onBrand' : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...rest}
    >
      <View
        style={[
          styles.chip,
          selected && styles.selected,
          selected && role === 'checkbox' && styles.ticked,
        ]}
      >
        {selected && role === 'checkbox' && <Icon icon={Check} size={14} color={color} />}
        {icon && <Icon icon={icon} size="xs" color={color} />}
        <Text variant="smallMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opens && <Icon icon={ChevronDown} size="xs" color={color} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 296 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 38,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  // The tick takes its room from the padding, so that no chip moves under the thumb.
  ticked: { paddingLeft: 6, paddingRight: space.sm },
  label: { flexShrink: 1 },
});
