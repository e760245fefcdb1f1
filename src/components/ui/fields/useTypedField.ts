import { useController } from 'react-hook-form';

import { faultOf } from './faultOf';

import type { Binding } from './types';
import type { Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

type TypedField = {
  input: {
    ref: Ref<TextInput>;
    value: string;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  fault: string | undefined;
};

/** Text goes to the form exactly as typed; the schema cleans it on submit. */
export function useTypedField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): TypedField {
  const { field, fieldState } = useController(binding);
  return {
    input: {
      ref: field.ref,
      value: field.value ?? '',
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
    fault: faultOf(fieldState.error),
  };
}
