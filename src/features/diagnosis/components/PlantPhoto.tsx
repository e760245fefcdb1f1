import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftImage } from '@/features/photos';
import { colors, radius, size } from '@/theme';

import type { DraftPhoto } from '@/api';
import type { ReactElement } from 'react';

/** Across the page, `whole` shows the full frame and `banner` its middle. */
export function PlantPhoto({
  photo,
  shape = 'thumbnail',
}: {
  photo: DraftPhoto;
  shape?: 'thumbnail' | 'whole' | 'banner';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftImage
      photo={photo}
      label={t('diagnosis.photo')}
      fit={shape === 'whole' ? 'contain' : 'cover'}
      style={shape === 'thumbnail' ? styles.thumbnail : styles.wide}
    />
  );
}

const styles = StyleSheet.create({
  wide: {
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.row },
});
