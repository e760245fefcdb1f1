import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';

import { usePhotoSources } from '../hooks/usePhotoSources';

import type { PhotoPicker } from '../hooks/usePhotoPicker';
import type { ReactElement } from 'react';

type Props = { picker: PhotoPicker; open: boolean; onClose(): void };

export function PhotoSourceSheet({ picker, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const sources = usePhotoSources(picker);
  return <OptionSheet {...sheet} title={t('photos.add')} options={sources} />;
}
