import Camera from 'lucide-react-native/icons/camera';
import Gallery from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import type { PhotoPicker } from './usePhotoPicker';
import type { Action } from '@/components/ui';

export function usePhotoSources({ takePhoto, choosePhotos }: PhotoPicker): Action[] {
  const { t } = useTranslation();
  return [
    { label: t('photos.take'), icon: Camera, onPress: takePhoto },
    { label: t('photos.choose'), icon: Gallery, onPress: choosePhotos },
  ];
}
