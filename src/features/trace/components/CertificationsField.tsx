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

/** Free text, which the chips fill for the common names. */
export function CertificationsField({
  form: { control, setValue },
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = useTraceWords().fields.certifications;
  const names = namesIn(useWatch({ control, name: 'certifications' }));
  const without = (name: string): string[] =>
    names.filter(other => compactText(other) !== compactText(name));
  const selected = COMMON.filter(name => without(name).length < names.length);

  function toggle(name: string): void {
    const next = selected.includes(name) ? without(name) : [...names, name];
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
