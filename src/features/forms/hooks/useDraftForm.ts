import { fault } from '@duocmua/domain/faults';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FailureError, photosReady, useAction, withdrawPhotos } from '@/api';
import { useStableCallback } from '@/hooks/useStableCallback';

import { createKeeper } from '../services/draftKeeper';
import { isSame, rebased } from '../services/rebased';
import { sendDraft, uploadedUrls } from '../services/sendDraft';

import type { Sending } from '../services/sendDraft';
import type { Failure } from '@/types/loading';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Options<Input, Output, Result> = {
  /** One draft is kept for each user and name, such as `topic` or `listing/<id>`. */
  name: string;
  schema: z.ZodType<Output, Input>;
  /** Plain JSON. A choice not yet made may be left out. */
  defaults: DefaultValues<NoInfer<Input>>;
  /** `defaults` is a stored record: each field that the user hasn't changed follows it. */
  isEdit?: boolean;
  send(values: Output, sending: Sending): Promise<Result>;
  onSent(result: Result): void;
  /** For a chat box, where the next message follows at once. */
  keepsKeyboard?: boolean;
};

export type DraftStatus = {
  submit(): void;
  isSending: boolean;
  /** From 0 to 1 while photos upload. */
  uploadProgress: number | null;
  failure: Failure | null;
  /** The form opened with what was typed last time. */
  isRestored: boolean;
  discard(): void;
};

export type DraftForm<Input extends FieldValues, Output> = DraftStatus & {
  form: UseFormReturn<Input, unknown, Output>;
};

/** A form that can't lose what was typed: it is saved as it goes and cleared once it lands. */
export function useDraftForm<Input extends FieldValues, Output, Result>({
  name,
  schema,
  defaults,
  isEdit,
  send,
  onSent,
  keepsKeyboard,
}: Options<Input, Output, Result>): DraftForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const { getValues, handleSubmit, reset, subscribe } = form;
  const [keeper] = useState(() => createKeeper(name, defaults as Input));
  const [isRestored, setIsRestored] = useState(false);
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function forget(): Promise<void> {
    setIsRestored(false);
    await keeper.clear();
  }

  const sending = useAction(async () => {
    await photosReady();
    let isRefused = false;
    await handleSubmit(
      async values => {
        if (!keepsKeyboard) {
          Keyboard.dismiss();
        }
        await keeper.save({ values: getValues() });
        const result = await sendDraft(
          keeper,
          tools => send(values, tools),
          setUploadProgress,
        );
        await forget();
        onSent(result);
      },
      // A throw from here would keep the form from marking its fields.
      () => (isRefused = true),
    )();
    if (isRefused) {
      // The field at fault may be scrolled out of sight.
      throw new FailureError('invalid', fault('forms.checkFields'));
    }
  });
  const { clearFailure } = sending;

  // A draft, or the saved copy that the form opened on, may be older than another phone's edit.
  const followRecord = useStableCallback(() => {
    const { base } = keeper.get();
    if (isEdit && !isSame(base, defaults)) {
      const values = rebased(getValues(), base, defaults as Input);
      keeper.setBase(defaults as Input);
      if (!isSame(values, getValues())) {
        reset(values, { keepDefaultValues: true });
      }
    }
  });
  useEffect(followRecord, [followRecord, defaults]);

  useEffect(() => {
    keeper.restore().then(values => {
      if (values) {
        reset(values, { keepDefaultValues: true });
        followRecord();
        setIsRestored(true);
      }
    });
    let last = JSON.stringify(getValues());
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const text = JSON.stringify(values);
        // The form also reports values that haven't changed, which would revive a sent draft.
        if (text !== last) {
          last = text;
          keeper.saveSoon(JSON.parse(text));
          clearFailure();
        }
      },
    });
    return () => {
      unsubscribe();
      keeper.flush();
    };
  }, [keeper, getValues, reset, subscribe, clearFailure, followRecord]);

  return {
    form,
    submit: () => sending.run(),
    isSending: sending.isBusy,
    uploadProgress,
    failure: sending.failure,
    isRestored,
    discard() {
      withdrawPhotos(keeper.get().wasSent ? [] : uploadedUrls(keeper.get()));
      reset(isEdit ? defaults : undefined);
      forget();
    },
  };
}
