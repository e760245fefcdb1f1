import { useEffect } from 'react';

import { useChosenField } from '@/components/ui';

import { usePhotoPicker } from './usePhotoPicker';

import type { PhotoPicker } from './usePhotoPicker';
import type { DraftPhoto } from '@/api';
import type { FieldProps } from '@/components/ui';
import type { FieldValues } from 'react-hook-form';

export type PhotoBinding<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> & { max: number };

export type AttachedPhotos = {
  photos: DraftPhoto[];
  isFull: boolean;
  picker: PhotoPicker;
  remove(photo: DraftPhoto): void;
  frame: ReturnType<typeof useChosenField>['frame'];
};

/** Binds a form's list of photos to the camera and the gallery. */
export function useAttachedPhotos<Values extends FieldValues, Output>({
  control,
  name,
  max,
}: PhotoBinding<Values, Output>): AttachedPhotos {
  const { value, onChange, frame } = useChosenField<DraftPhoto[], Values, Output>({
    control,
    name,
  });
  const photos = value ?? [];
  const picker = usePhotoPicker(
    picked => onChange([...photos, ...picked].slice(0, max)),
    max - photos.length,
  );
  const { clearRemarks } = picker;
  const isEmpty = photos.length === 0;

  // A reply box stays on screen after it is sent.
  useEffect(() => {
    if (isEmpty) {
      clearRemarks();
    }
  }, [isEmpty, clearRemarks]);

  return {
    photos,
    isFull: photos.length >= max,
    picker,
    remove: ({ id }) => {
      clearRemarks();
      onChange(photos.filter(photo => photo.id !== id));
    },
    frame,
  };
}
