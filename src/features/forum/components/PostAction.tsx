import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

import type { Action } from '@/components/ui';
import type { ReactElement } from 'react';

type Props = Required<Action> & {
  /** Set on an action that switches on and off. */
  checked?: boolean;
};

export function PostAction({ icon, label, checked, onPress }: Props): ReactElement {
  const color = checked ? 'brand' : 'inkSoft';
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.action}
    >
      <Icon icon={icon} size="sm" color={color} filled={checked} />
      <Text variant="smallMedium" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the card's padding, which keeps the card short.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginVertical: -space.sm,
    paddingRight: space.sm,
  },
});
