import { formatQuote, parseQuote } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { InputField } from '@/components/ui';
import { useLanguage } from '@/i18n';

import type { FieldProps } from '@/components/ui';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

/** The number pad of iOS has no dash for a range. */
export const QUOTE_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** One price or a range, with the amount that it reads as. */
export function QuoteField<Values extends FieldValues, Output>(
  binding: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const echo = (typed: string): string | undefined => {
    const quote = parseQuote(typed);
    return quote.ok ? `= ${formatQuote(quote.value, language)} ₫` : undefined;
  };
  return (
    <InputField
      {...binding}
      label={t('prices.column.price')}
      hint={t('prices.form.priceHint')}
      suffix="₫"
      keyboardType={QUOTE_KEYBOARD}
      echo={echo}
    />
  );
}
