import { Button, Row } from '@/components/ui';

import { usePhotoSources } from '../hooks/usePhotoSources';

import type { PhotoPicker } from '../hooks/usePhotoPicker';
import type { ReactElement } from 'react';

export function PhotoButtons({ picker }: { picker: PhotoPicker }): ReactElement {
  const sources = usePhotoSources(picker);
  return (
    <Row>
      {sources.map(source => (
        <Button
          key={source.label}
          {...source}
          variant="outlined"
          disabled={picker.isBusy}
          fill
        />
      ))}
    </Row>
  );
}
