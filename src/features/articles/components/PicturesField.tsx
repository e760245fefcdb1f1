import { ARTICLE_LIMITS, pictureName } from '@duocmua/domain/articles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FieldFrame, IconButton, Row, Text } from '@/components/ui';
import {
  DraftImage,
  PhotoButtons,
  PickerRemarks,
  useAttachedPhotos,
} from '@/features/photos';
import { radius, size } from '@/theme';

import type { ArticleForm } from '../services/articleForm';
import type { ReactElement } from 'react';

type Props = { control: ArticleForm['control']; onInsert(id: string): void };

/** The pictures inside an article, each beside the name that marks its place in the text. */
export function PicturesField({ control, onInsert }: Props): ReactElement {
  const { t } = useTranslation();
  const max = ARTICLE_LIMITS.pictures;
  const { photos, picker, isFull, remove, frame } = useAttachedPhotos({
    control,
    name: 'pictures',
    max,
  });
  return (
    <FieldFrame
      label={t('articles.editor.pictures')}
      hint={t('articles.editor.picturesHint', { max })}
      optional
      {...frame}
    >
      <Column gap="sm">
        {photos.map((photo, index) => (
          <Row key={photo.id}>
            <DraftImage
              photo={photo}
              label={t('photos.numbered', { position: index + 1, total: photos.length })}
              style={styles.picture}
            />
            <Column gap="xs" fill>
              <Text variant="small" color="inkSoft">
                {pictureName(photo.id)}
              </Text>
              <Button
                label={t('articles.editor.insert')}
                variant="outlined"
                small
                onPress={() => onInsert(photo.id)}
              />
            </Column>
            <IconButton
              icon={Trash}
              label={t('photos.remove', { position: index + 1 })}
              onPress={() => remove(photo)}
            />
          </Row>
        ))}
        <PickerRemarks picker={picker} />
        {!isFull && <PhotoButtons picker={picker} />}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: radius.control,
  },
});
