import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftImage } from '@/features/photos';
import { colors, radius, size } from '@/theme';

import type { DraftPhoto } from '@/api';
import type { ReactElement } from 'react';

/** A thumbnail, or with `whole` the full frame across the page. */
export function PlantPhoto({
  photo,
  whole,
}: {
  photo: DraftPhoto;
  whole?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftImage
      photo={photo}
      label={t('diagnosis.photo')}
      fit={whole ? 'contain' : 'cover'}
      style={whole ? styles.whole : styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  whole: {
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    backgroundColor: colors.night,
  },
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.row },
});
