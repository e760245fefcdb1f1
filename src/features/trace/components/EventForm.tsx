import { dayOf } from '@duocmua/domain/dates';
import { EVENT_TYPES, TRACE_LIMITS } from '@duocmua/domain/trace';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button, ChipsField, DateField, InputField, showToast } from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { useDeletion } from '@/features/shell';

import { useLeaveForBatch } from '../hooks/useLeaveForBatch';
import { useTraceWords } from '../hooks/useTraceWords';
import { useWarnedSubmit } from '../hooks/useWarnedSubmit';
import { earlyHarvestIfSaved, eventAsTyped, eventForm } from '../services/eventForm';
import { removeEvent, saveEvent } from '../services/writes';

import { EVENT_ICONS } from './eventIcons';
import { IntervalWarning } from './IntervalWarning';
import { PublicNote } from './PublicNote';
import { SprayingFields } from './SprayingFields';

import type { EventInput } from '../services/eventForm';
import type { EarlyHarvest, Trace, TraceEvent } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

type Props = { trace: Trace; event?: TraceEvent };

/** Corrects or removes `event`, or with none adds one. */
export function EventForm({ trace, event }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, types } = useTraceWords();
  const leave = useLeaveForBatch();
  const draft = useDraftForm({
    name: `event/${trace.id}/${event?.id ?? 'new'}`,
    schema: eventForm,
    defaults: eventAsTyped(event),
    isEdit: event !== undefined,
    send: (values, { id }) => saveEvent(trace.id, event?.id ?? id, values),
    onSent(saved) {
      showToast(t('common.saved'));
      leave(saved);
    },
  });
  const { control } = draft.form;
  const check = (typed: EventInput): EarlyHarvest | null =>
    earlyHarvestIfSaved(typed, trace, event?.id);
  const warned = useWarnedSubmit(draft, check);
  const removal = useDeletion(
    { title: t('trace.removeTitle'), text: t('trace.removeText') },
    (eventId: string) => removeEvent(trace.id, eventId).then(leave),
  );
  const options = EVENT_TYPES.map(value => ({
    value,
    label: types[value],
    icon: EVENT_ICONS[value],
  }));

  return (
    <FormPage draft={warned} submitLabel={t('common.save')}>
      <PublicNote isCorrection={Boolean(event)} />
      <ChipsField control={control} name="type" label={fields.type} options={options} />
      <DateField
        control={control}
        name="date"
        label={fields.date}
        latest={dayOf(Date.now())}
      />
      <SprayingFields control={control} />
      <IntervalWarning control={control} check={check} />
      <InputField
        control={control}
        name="note"
        label={fields.note}
        placeholder={t('trace.form.note')}
        limit={TRACE_LIMITS.note.max}
        multiline
        lines={3}
        optional
      />
      {event && (
        <Button
          label={t('trace.removeEvent')}
          icon={Trash}
          variant="dangerLink"
          busy={removal.isBusy}
          onPress={() => removal.run(event.id)}
        />
      )}
    </FormPage>
  );
}
