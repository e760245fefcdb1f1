import { parseDay } from '@duocmua/domain/dates';
import { earlyHarvest } from '@duocmua/domain/trace';
import { useTranslation } from 'react-i18next';

import { DateField, InputField, showToast } from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { PhotoField } from '@/features/photos';
import { useMember } from '@/features/session';
import { useFormat } from '@/i18n';

import { useLeaveForBatch } from '../hooks/useLeaveForBatch';
import { useTraceWords } from '../hooks/useTraceWords';
import { useWarnedSubmit } from '../hooks/useWarnedSubmit';
import { batchAsTyped, batchForm } from '../services/batchForm';
import { saveBatch } from '../services/writes';

import { CertificationsField } from './CertificationsField';
import { IntervalWarning } from './IntervalWarning';
import { PublicNote } from './PublicNote';

import type { BatchInput } from '../services/batchForm';
import type { EarlyHarvest, Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

/** Corrects `trace`, or with none creates a batch. */
export function BatchForm({ trace }: { trace?: Trace }): ReactElement {
  const { t } = useTranslation();
  const { fields } = useTraceWords();
  const leave = useLeaveForBatch();
  const area = useFormat().place(useMember());
  const draft = useDraftForm({
    name: trace ? `batch/${trace.id}` : 'batch',
    schema: batchForm,
    defaults: batchAsTyped(trace ?? { area }),
    isEdit: trace !== undefined,
    async send({ photos, ...values }, { id, upload }) {
      const [photoUrl = null] = await upload(photos);
      return saveBatch(trace?.id ?? id, { ...values, photoUrl });
    },
    onSent(saved) {
      showToast(t('common.saved'));
      leave(saved);
    },
  });
  const { control } = draft.form;

  function check({ harvestDate }: BatchInput): EarlyHarvest | null {
    const day = parseDay(harvestDate);
    return trace && day.ok ? earlyHarvest(day.value, trace.events) : null;
  }

  const warned = useWarnedSubmit(draft, check);
  return (
    <FormPage draft={warned} submitLabel={t('common.save')}>
      <PublicNote isCorrection={Boolean(trace)} />
      <InputField
        control={control}
        name="product"
        label={fields.product}
        placeholder={t('trace.form.product')}
      />
      <InputField
        control={control}
        name="area"
        label={fields.area}
        hint={t('trace.form.area')}
      />
      <DateField
        control={control}
        name="harvestDate"
        label={fields.harvestDate}
        hint={t('trace.form.harvestDate')}
      />
      <IntervalWarning control={control} check={check} />
      <CertificationsField form={draft.form} />
      <PhotoField
        control={control}
        name="photos"
        label={fields.photoUrl}
        max={1}
        optional
      />
      <InputField control={control} name="address" label={fields.address} optional />
      <InputField
        control={control}
        name="areaCode"
        label={fields.areaCode}
        autoCapitalize="characters"
        optional
      />
      <InputField
        control={control}
        name="officialCode"
        label={fields.officialCode}
        hint={t('trace.form.officialCode')}
        autoCapitalize="none"
        optional
      />
    </FormPage>
  );
}
