import { Select } from '../choices/Select';

import { FieldFrame } from './FieldFrame';
import { useChosenField } from './useChosenField';

import type { FieldProps } from './types';
import type { Option } from '../basics/types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option[];
};

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...caption
}: Props<Values, Output>): ReactElement {
  const { frame, ...choice } = useChosenField<string, Values, Output>({ control, name });
  return (
    <FieldFrame {...caption} {...frame}>
      <Select {...choice} label={caption.label} options={options} />
    </FieldFrame>
  );
}
