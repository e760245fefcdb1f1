import { compactText } from '@duocmua/domain/text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, InputField } from '@/components/ui';

import { useTraceWords } from '../hooks/useTraceWords';
import { namesIn } from '../services/batchForm';

import type { BatchInput, BatchValues } from '../services/batchForm';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

type Props = { form: UseFormReturn<BatchInput, unknown, BatchValues> };

const COMMON = ['VietGAP', 'GlobalG.A.P.', 'OCOP'];
const OPTIONS = COMMON.map(name => ({ value: name, label: name }));

const isSame = (a: string, b: string): boolean => compactText(a) === compactText(b);

function commonIn(text: string): string[] {
  return COMMON.filter(name => namesIn(text).some(other => isSame(other, name)));
}

/** Free text, which the chips fill for the common names. */
export function CertificationsField({
  form: { control, getValues, setValue },
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = useTraceWords().fields.certifications;
  const selected = useWatch({ control, name: 'certifications', compute: commonIn });

  function toggle(name: string): void {
    const names = namesIn(getValues('certifications'));
    const next = selected.includes(name)
      ? names.filter(other => !isSame(other, name))
      : [...names, name];
    setValue('certifications', next.join(', '), { shouldValidate: true });
  }

  return (
    <Column gap="xs">
      <InputField
        control={control}
        name="certifications"
        label={label}
        hint={t('trace.form.certifications')}
        optional
      />
      <ChipGroup
        label={label}
        options={OPTIONS}
        selected={selected}
        onPress={toggle}
        multiple
      />
    </Column>
  );
}
