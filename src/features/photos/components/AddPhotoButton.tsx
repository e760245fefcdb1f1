import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { PhotoSourceSheet } from './PhotoSourceSheet';

import type { AttachedPhotos } from '../hooks/useAttachedPhotos';
import type { ReactElement } from 'react';

/** One icon for both sources, where a message box leaves no room for two buttons. */
export function AddPhotoButton({ attached }: { attached: AttachedPhotos }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isFull, picker } = attached;
  return (
    <>
      <IconButton
        icon={Camera}
        color="brand"
        label={t('photos.add')}
        disabled={isFull || picker.isBusy}
        onPress={() => setIsOpen(true)}
      />
      <PhotoSourceSheet picker={picker} open={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
