import { correctionSchema, formatQuote, seriesOf } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';

import { Card, InputField, Note } from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { useLanguage } from '@/i18n';

import { usePublishOne } from '../../hooks/usePublishOne';

import { QuoteField } from './QuoteField';
import { ReviewRow } from './ReviewRow';

import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

export function CorrectionForm({ record }: { record: PriceRow }): ReactElement {
  const { t } = useTranslation();
  const { send, onSent } = usePublishOne();
  const draft = useDraftForm({
    name: `price/${record.id}`,
    schema: correctionSchema,
    defaults: { price: formatQuote(record, useLanguage()), source: record.source },
    isEdit: true,
    send: ({ price, source }) =>
      send({ ...seriesOf(record), ...price, recordedOn: record.recordedOn, source }),
    onSent,
  });
  const { control } = draft.form;
  return (
    <FormPage draft={draft} submitLabel={t('common.save')}>
      <Card flush>
        <ReviewRow line={{ kind: 'rest', id: record.id, record }} />
      </Card>
      <QuoteField control={control} name="price" />
      <InputField control={control} name="source" label={t('prices.column.source')} />
      <Note tone="grey" text={t('prices.form.correctHint')} />
    </FormPage>
  );
}
