import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BelowFold, DecimalField, Page, SectionTitle } from '@/components/ui';

import { useMix } from '../hooks/useMix';
import { useMixForm } from '../hooks/useMixForm';

import { CommonGrades } from './CommonGrades';
import { FertilizerChoice } from './FertilizerChoice';
import { GradeFields } from './GradeFields';
import { MixResult } from './MixResult';
import { SaveBar } from './SaveBar';

import type { MixForm } from '../hooks/useMixForm';
import type { MixEntry } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

function LiveResult({ form }: { form: MixForm }): ReactElement | null {
  const { t } = useTranslation();
  const mix = useMix(form);
  return (
    mix && (
      <>
        <SectionTitle title={t('npk.result')} />
        <MixResult mix={mix} />
      </>
    )
  );
}

export function Calculator({ entry }: { entry: MixEntry }): ReactElement {
  const { t } = useTranslation();
  const form = useMixForm(entry);
  return (
    <FormProvider {...form}>
      <Page gap="md" footer={<SaveBar form={form} />}>
        <SectionTitle title={t('npk.target')} />
        <CommonGrades form={form} />
        <GradeFields />
        <DecimalField
          selectTextOnFocus
          control={form.control}
          name="totalKg"
          label={t('npk.totalKg')}
          suffix="kg"
        />
        <SectionTitle title={t('npk.fertilizers')} />
        <FertilizerChoice form={form} />
        <BelowFold>
          <LiveResult form={form} />
        </BelowFold>
      </Page>
    </FormProvider>
  );
}
