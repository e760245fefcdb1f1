import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Chip } from './Chip';

import type { Option } from '../basics/types';
import type { ReactElement } from 'react';

type Props<Value extends string> = {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  onPress(value: Value): void;
  multiple?: boolean;
  /** Shows this many, and those chosen, until the user asks for the rest. */
  foldAfter?: number;
};

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  label,
  options,
  selected,
  onPress,
  multiple,
  foldAfter = Infinity,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = options.filter(
    ({ value }, index) => isUnfolded || index < foldAfter || selected.includes(value),
  );
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {shown.map(({ value, ...face }) => (
        <Chip
          key={value}
          {...face}
          role={multiple ? 'checkbox' : 'radio'}
          selected={selected.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
      {shown.length < options.length && (
        <Chip label={t('ui.showMore')} opens onPress={() => setUnfolded(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
