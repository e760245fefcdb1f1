import { ChipGroup } from '../choices/ChipGroup';

import { FieldFrame } from './FieldFrame';
import { useChosenField } from './useChosenField';

import type { FieldProps } from './types';
import type { Option } from '../basics/types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

export type ChipsFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> & {
  options: readonly Option[];
  /** The field holds a list, and each chip goes on and off. */
  multiple?: boolean;
  foldAfter?: number;
};

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  foldAfter,
  ...caption
}: ChipsFieldProps<Values, Output>): ReactElement {
  const { value, onChange, frame } = useChosenField<string | string[], Values, Output>({
    control,
    name,
  });
  const selected = [value ?? []].flat();
  const toggled = (pressed: string): string[] =>
    selected.includes(pressed)
      ? selected.filter(other => other !== pressed)
      : [...selected, pressed];
  return (
    <FieldFrame {...caption} {...frame} remarkFirst>
      <ChipGroup
        label={caption.label}
        options={options}
        selected={selected}
        multiple={multiple}
        foldAfter={foldAfter}
        onPress={pressed => onChange(multiple ? toggled(pressed) : pressed)}
      />
    </FieldFrame>
  );
}
