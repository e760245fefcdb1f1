import { formatQuote, itemName, parseQuote, unitName } from '@duocmua/domain/prices';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextBox } from '@/components/ui';
import { useLanguage } from '@/i18n';

import { rowStyles } from '../rowStyles';

import { QUOTE_KEYBOARD } from './QuoteField';

import type { PriceRow } from '@duocmua/domain/prices';
import type { SheetChanges, SheetForm } from '@duocmua/domain/priceTables';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

type Props = { row: PriceRow; control: Control<SheetForm, unknown, SheetChanges> };

/** Shows the last price until it is retyped, so the draft holds only what changed. */
export function SheetCell({ row, control }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control, name: `edits.${row.id}` });
  const [isTyping, setIsTyping] = useState(false);
  const last = formatQuote(row, language);
  const text = field.value ?? last;
  const quote = isTyping || !text.trim() ? null : parseQuote(text);
  return (
    <View style={rowStyles.row}>
      <TextBox
        label={`${itemName(row.item, language)} (${unitName(row.unit, language)})`}
        suffix="₫"
        value={text}
        onChangeText={field.onChange}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        hint={text === last ? undefined : t('prices.sheet.was', { price: last })}
        fault={quote?.ok === false ? quote.fault : undefined}
        placeholder={t('prices.sheet.leftOut')}
        keyboardType={QUOTE_KEYBOARD}
        selectTextOnFocus
      />
    </View>
  );
}
