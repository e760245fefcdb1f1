import { memo } from 'react';

import { TextBox } from './TextBox';
import { useTypedField } from './useTypedField';

import type { TextBoxProps } from './TextBox';
import type { Binding } from './types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

export type InputFieldProps<Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<TextBoxProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'fault' | 'frame'> & {
    /** Says how the text was understood, in the hint's place. */
    echo?(typed: string): string | undefined;
  };

function Field<Values extends FieldValues, Output>({
  control,
  name,
  echo,
  hint,
  ...box
}: InputFieldProps<Values, Output>): ReactElement {
  const { input, ...framing } = useTypedField({ control, name });
  return <TextBox {...box} {...input} {...framing} hint={echo?.(input.value) ?? hint} />;
}

// `useForm` renders its whole form a second time as it mounts.
export const InputField = memo(Field) as typeof Field;
