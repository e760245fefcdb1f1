import { parseDecimal, parseMoney } from '@duocmua/domain/numbers';

import { useFormat } from '@/i18n';

import { InputField } from './InputField';

import type { InputFieldProps } from './InputField';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

const ECHOED_DECIMALS = 6;

/** Holds text for the `moneyField` schema, and shows the amount that it reads as. */
export function MoneyField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const format = useFormat();
  const echo = (typed: string): string | undefined => {
    const amount = parseMoney(typed);
    return amount.ok ? `= ${format.money(amount.value)}` : undefined;
  };
  return <InputField inputMode="decimal" suffix="₫" echo={echo} {...props} />;
}

/** Holds text for the `decimalField` schema, and shows its reading where that differs. */
export function DecimalField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const format = useFormat();
  const echo = (typed: string): string | undefined => {
    const amount = parseDecimal(typed);
    const reading = amount.ok && format.number(amount.value, ECHOED_DECIMALS);
    return reading && reading !== typed.trim()
      ? `= ${reading} ${props.suffix ?? ''}`.trim()
      : undefined;
  };
  return <InputField inputMode="decimal" echo={echo} {...props} />;
}
