import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Ties a field to its form. Each subscribes by itself, so typing re-renders only it. */
export type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export type Caption = {
  label: string;
  hint?: string;
  /** Says so beside the label. */
  optional?: boolean;
  /** Shares a row's width equally with its neighbours. */
  fill?: boolean;
};

export type FieldProps<Values extends FieldValues, Output> = Binding<Values, Output> &
  Caption;
