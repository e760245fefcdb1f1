import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';

import { useReveal } from '../layout/useReveal';

import { faultOf } from './faultOf';

import type { Binding } from './types';
import type { Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';

type ChosenField<Value> = {
  value: Value | null;
  onChange(value: Value): void;
  invalid: boolean;
  /** For the `FieldFrame` around the control. */
  frame: { ref: Ref<View>; fault: string | undefined };
};

/** Binds a control that takes no focus. A refused submit scrolls to it instead. */
export function useChosenField<Value, Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ChosenField<Value> {
  const { field, fieldState } = useController(binding);
  const { frame, reveal } = useReveal();
  useImperativeHandle(field.ref, () => ({ focus: reveal }), [reveal]);
  return {
    value: field.value ?? null,
    onChange: field.onChange,
    invalid: fieldState.invalid,
    frame: { ref: frame, fault: faultOf(fieldState.error) },
  };
}
