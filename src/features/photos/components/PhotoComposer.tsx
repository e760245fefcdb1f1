import { Composer } from '@/components/ui';

import { useAttachedPhotos } from '../hooks/useAttachedPhotos';

import { AddPhotoButton } from './AddPhotoButton';
import { PhotoStrip } from './PhotoStrip';

import type { PhotoBinding } from '../hooks/useAttachedPhotos';
import type { FieldProps } from '@/components/ui';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

type Props<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name' | 'label'
> & {
  photos: Omit<PhotoBinding<Values, Output>, 'control'>;
  busy: boolean;
  onSend(): void;
};

/** A `Composer` whose message may have photos, or be photos alone. */
export function PhotoComposer<Values extends FieldValues, Output>({
  photos,
  busy,
  ...composer
}: Props<Values, Output>): ReactElement {
  const attached = useAttachedPhotos({ control: composer.control, ...photos });
  return (
    <>
      <PhotoStrip attached={attached} />
      <Composer
        {...composer}
        leading={<AddPhotoButton attached={attached} />}
        canSendBlank={attached.photos.length > 0}
        busy={busy || attached.picker.isBusy}
      />
    </>
  );
}
