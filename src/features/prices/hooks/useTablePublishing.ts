import { fault } from '@duocmua/domain/faults';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { FailureError, useAction } from '@/api';
import { useDraftForm } from '@/features/forms';

import { publishPrices, reviewPrices } from '../services/editing';

import type { DraftForm } from '@/features/forms';
import type { PriceRecord, PriceReview } from '@duocmua/domain/prices';
import type { TableFault, TableReading } from '@duocmua/domain/priceTables';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

type Step =
  | { name: 'editing' }
  | { name: 'faults'; faults: TableFault[] }
  | { name: 'review'; records: PriceRecord[]; review: PriceReview }
  | { name: 'published'; count: number };

type Options<Input, Output> = {
  name: string;
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<NoInfer<Input>>;
  read(values: Output): TableReading;
};

/** Its `submit` publishes what is being previewed. */
export type TablePublishing = Omit<DraftForm<FieldValues, unknown>, 'form'> & {
  step: Step;
  edit(): void;
};

/** A form of many prices whose `submit` opens a preview. Its draft stays until they are published. */
export function useTablePublishing<Input extends FieldValues, Output>({
  read,
  ...options
}: Options<Input, Output>): [DraftForm<Input, Output>, TablePublishing] {
  const [step, setStep] = useState<Step>({ name: 'editing' });

  async function review(records: PriceRecord[]): Promise<void> {
    setStep({ name: 'review', records, review: await reviewPrices(records) });
  }

  const draft = useDraftForm({
    ...options,
    async send() {
      if (step.name !== 'review') {
        throw new FailureError('invalid', fault('prices.fault.unconfirmed'));
      }
      if ((await publishPrices(step.records, step.review.concerns)).length > 0) {
        await review(step.records);
        throw new FailureError('conflict', fault('prices.fault.changedMeanwhile'));
      }
      return step.review.changes;
    },
    onSent: count => setStep({ name: 'published', count }),
  });

  const previewing = useAction(() =>
    draft.form.handleSubmit(
      async values => {
        Keyboard.dismiss();
        const { records, faults } = read(values);
        return faults.length > 0 ? setStep({ name: 'faults', faults }) : review(records);
      },
      () => {
        throw new FailureError('invalid', fault('forms.checkFields'));
      },
    )(),
  );

  const { subscribe } = draft.form;
  const { clearFailure } = previewing;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name && clearFailure(),
      }),
    [subscribe, clearFailure],
  );

  function edit(): void {
    // An edit made while the table is on its way would be cleared with the draft.
    if (!draft.isSending) {
      setStep({ name: 'editing' });
    }
  }
  usePreventRemove(step.name === 'faults' || step.name === 'review', edit);

  return [
    {
      ...draft,
      submit: previewing.run,
      isSending: previewing.isBusy,
      failure: previewing.failure,
    },
    { ...draft, step, edit },
  ];
}
