import { formatDay } from '@duocmua/domain/dates';
import { priceFormSchema } from '@duocmua/domain/prices';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import {
  ChipsField,
  Column,
  DateField,
  InputField,
  SelectField,
  useRegionOptions,
} from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { ItemSuggestions } from '../components/editor/ItemSuggestions';
import { QuoteField } from '../components/editor/QuoteField';
import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { usePublishOne } from '../hooks/usePublishOne';
import { everyRowSource } from '../services/sources';
import { today } from '../services/today';

import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

const NO_ROWS: PriceRow[] = [];

export function NewPriceScreen(): ReactElement {
  const { t } = useTranslation();
  const { regionCode } = useMember();
  const categories = useCategoryOptions();
  const regions = useRegionOptions();
  const published = useRead(everyRowSource, null).data ?? NO_ROWS;
  const draft = useDraftForm({
    name: 'price',
    schema: useMemo(() => priceFormSchema(published, today), [published]),
    defaults: {
      item: '',
      unit: '',
      regionCode,
      price: '',
      recordedOn: formatDay(today()),
      source: '',
    },
    ...usePublishOne(),
  });
  const { control } = draft.form;

  return (
    <>
      <StackHeader title={t('prices.form.title')} />
      <FormPage draft={draft} submitLabel={t('prices.form.submit')}>
        <Column gap="xs">
          <InputField
            control={control}
            name="item"
            label={t('prices.column.item')}
            placeholder={t('prices.form.itemPlaceholder')}
          />
          <ItemSuggestions form={draft.form} published={published} />
        </Column>
        <ChipsField
          control={control}
          name="category"
          label={t('prices.column.category')}
          options={categories}
        />
        <InputField
          control={control}
          name="unit"
          label={t('prices.column.unit')}
          placeholder={t('prices.form.unitPlaceholder')}
          autoCapitalize="none"
        />
        <QuoteField control={control} name="price" />
        <SelectField
          control={control}
          name="regionCode"
          label={t('prices.column.region')}
          options={regions}
        />
        <DateField
          control={control}
          name="recordedOn"
          label={t('prices.column.date')}
          latest={today()}
        />
        <InputField
          control={control}
          name="source"
          label={t('prices.column.source')}
          placeholder={t('prices.form.sourcePlaceholder')}
        />
      </FormPage>
    </>
  );
}
