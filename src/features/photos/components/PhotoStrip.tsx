import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable } from '@/components/ui';
import { colors, radius, shadow, space } from '@/theme';

import { DraftImage } from './DraftImage';
import { PhotoGrid } from './PhotoGrid';
import { PickerRemarks } from './PickerRemarks';

import type { AttachedPhotos } from '../hooks/useAttachedPhotos';
import type { ReactElement } from 'react';

type Props = { attached: AttachedPhotos; columns?: number };

/** The attached photos, each with a button that removes it. With none it takes no room. */
export function PhotoStrip({ attached, columns = 4 }: Props): ReactElement {
  const { t } = useTranslation();
  const { photos, picker, remove } = attached;
  return (
    <>
      <PhotoGrid columns={columns}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={StyleSheet.absoluteFill}>
            <DraftImage
              photo={photo}
              label={t('photos.numbered', { position: index + 1, total: photos.length })}
              style={StyleSheet.absoluteFill}
            />
            <Tappable
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => remove(photo)}
              style={styles.corner}
            >
              <View style={styles.disc}>
                <Icon icon={X} size="xs" color="ink" />
              </View>
            </Tappable>
          </View>
        ))}
      </PhotoGrid>
      <PickerRemarks picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end', alignItems: 'flex-end', padding: space.xs },
  disc: {
    ...shadow.card,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
