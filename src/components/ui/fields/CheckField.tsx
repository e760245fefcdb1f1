import { CheckRow } from '../choices/CheckRow';

import { FieldFrame } from './FieldFrame';
import { useChosenField } from './useChosenField';

import type { FieldProps } from './types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

export function CheckField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, frame } = useChosenField<boolean, Values, Output>({
    control,
    name,
  });
  return (
    <FieldFrame {...frame}>
      <CheckRow
        label={label}
        detail={hint}
        checked={value === true}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
