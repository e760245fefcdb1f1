import { cropField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { useDraftForm } from '@/features/forms';
import { draftPhotos } from '@/features/photos';
import { useMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { diagnosePhoto } from '../services/diagnoses';

import type { DraftForm } from '@/features/forms';

const schema = z.object({ crop: cropField, photos: draftPhotos.length(1) });

type Values = z.infer<typeof schema>;

export type DiagnoseForm = DraftForm<Values, Values>;

/** The photo is a draft until it has a result, so it survives a failure and a restart. */
export function useDiagnoseForm(): DiagnoseForm {
  const navigation = useAppNavigation();
  const { crops } = useMember();
  const draft: DiagnoseForm = useDraftForm({
    name: 'diagnosis',
    schema,
    defaults: { crop: crops.length === 1 ? crops[0] : undefined, photos: [] },
    send: ({ crop, photos }) => diagnosePhoto(photos[0], crop),
    onSent(diagnosisId) {
      draft.form.reset();
      // Someone who left during the wait finds it among the unsaved results.
      if (navigation.isFocused()) {
        navigation.navigate('Diagnosis', { diagnosisId });
      }
    },
  });
  return draft;
}
