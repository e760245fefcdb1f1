import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { DetailLine } from '../basics/DetailLine';
import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Column } from '../layout/Flex';

import type { ReactElement } from 'react';

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
};

export function CheckRow({ label, detail, checked, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} size={18} color="onBrand" />}
      </View>
      <Column gap="none" fill>
        <Text>{label}</Text>
        <DetailLine text={detail} />
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
