import { mixSchema } from '@duocmua/domain/npk';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { changeLocal, useViewer } from '@/api';

import { adoptGuestFertilizers, lastEntry } from '../services/workbench';

import type { MixEntry, MixValues } from '@duocmua/domain/npk';
import type { UseFormReturn } from 'react-hook-form';

export type MixForm = UseFormReturn<MixEntry, unknown, MixValues>;

/** The calculator's fields, checked and remembered as they are typed. */
export function useMixForm(entry: MixEntry): MixForm {
  const form = useForm({ resolver: zodResolver(mixSchema), defaultValues: entry });
  const { subscribe, trigger } = form;
  const uid = useViewer(viewer => viewer.uid);
  const wasGuest = useRef(!uid);

  useEffect(() => {
    trigger();
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        if (name) {
          // The whole form, since the nutrients' sum is no one field's fault.
          trigger();
          changeLocal(lastEntry, () => ({ ...values, grade: { ...values.grade } }));
        }
      },
    });
  }, [subscribe, trigger]);

  useEffect(() => {
    if (uid && wasGuest.current) {
      adoptGuestFertilizers(uid);
    }
    wasGuest.current = !uid;
  }, [uid]);

  return form;
}
