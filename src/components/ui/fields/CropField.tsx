import { memo } from 'react';

import { useCropOptions } from '../choices/useCropOptions';

import { ChipsField } from './ChipsField';

import type { ChipsFieldProps } from './ChipsField';
import type { CropId } from '@duocmua/domain/crops';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

/** With "Show more", about two lines on a narrow phone. */
const FIRST_SHOWN = 5;

type Props<Values extends FieldValues, Output> = Omit<
  ChipsFieldProps<Values, Output>,
  'options'
> & {
  /** The user's own crops, which are offered first. */
  first?: readonly CropId[];
};

function Field<Values extends FieldValues, Output>({
  first,
  ...field
}: Props<Values, Output>): ReactElement {
  const options = useCropOptions(first);
  const foldAfter = field.multiple
    ? undefined
    : Math.max(FIRST_SHOWN, first?.length ?? 0);
  return <ChipsField options={options} foldAfter={foldAfter} {...field} />;
}

export const CropField = memo(Field) as typeof Field;
