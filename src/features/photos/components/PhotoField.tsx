import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, FieldFrame, Text } from '@/components/ui';

import { useAttachedPhotos } from '../hooks/useAttachedPhotos';

import { PhotoButtons } from './PhotoButtons';
import { PhotoStrip } from './PhotoStrip';

import type { PhotoBinding } from '../hooks/useAttachedPhotos';
import type { FieldProps } from '@/components/ui';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

type Props<Values extends FieldValues, Output> = PhotoBinding<Values, Output> &
  Partial<Pick<FieldProps<Values, Output>, 'label' | 'hint' | 'optional'>>;

function Field<Values extends FieldValues, Output>({
  control,
  name,
  max,
  ...caption
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const attached = useAttachedPhotos({ control, name, max });
  return (
    <FieldFrame
      label={t('photos.label')}
      {...caption}
      {...attached.frame}
      corner={
        <Text
          variant="caption"
          color="inkFaint"
        >{`${attached.photos.length}/${max}`}</Text>
      }
    >
      <Column gap="sm">
        <PhotoStrip attached={attached} columns={3} />
        {!attached.isFull && <PhotoButtons picker={attached.picker} />}
      </Column>
    </FieldFrame>
  );
}

export const PhotoField = memo(Field) as typeof Field;
