import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InputField } from '@/components/ui';

import { useTraceWords } from '../hooks/useTraceWords';

import type { EventInput } from '../services/eventForm';
import type { EventFields } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

type Props = { control: Control<EventInput, unknown, EventFields> };

export function SprayingFields({ control }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { fields } = useTraceWords();
  const type = useWatch({ control, name: 'type' });
  if (type !== 'spraying') {
    return null;
  }
  return (
    <>
      <InputField
        control={control}
        name="pesticide"
        label={fields.pesticide}
        placeholder={t('trace.form.pesticide')}
        optional
      />
      <InputField
        control={control}
        name="intervalDays"
        label={fields.intervalDays}
        hint={t('trace.form.intervalDays')}
        suffix={t('trace.form.days')}
        inputMode="numeric"
        optional
      />
    </>
  );
}
