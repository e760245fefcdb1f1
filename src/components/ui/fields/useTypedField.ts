import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { useReveal } from '../layout/useReveal';

import { faultOf } from './faultOf';

import type { Binding } from './types';
import type { Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

type TypedField = {
  input: {
    ref: Ref<TextInput>;
    value: string;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  fault: string | undefined;
  /** Around the input, its label and its fault. */
  frame: Ref<View>;
};

/** Text goes to the form exactly as typed; the schema cleans it on submit. */
export function useTypedField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): TypedField {
  const { field, fieldState } = useController(binding);
  const { frame, reveal } = useReveal();
  const ref = useRef<TextInput>(null);
  // Focus alone can leave a refused field's fault under the page's footer.
  useImperativeHandle(
    field.ref,
    () => ({
      focus(): void {
        ref.current?.focus();
        reveal();
      },
    }),
    [reveal],
  );
  return {
    input: {
      ref,
      value: field.value ?? '',
      onChangeText: field.onChange,
      onBlur: field.onBlur,
    },
    fault: faultOf(fieldState.error),
    frame,
  };
}
