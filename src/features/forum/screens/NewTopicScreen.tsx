import { FORUM_LIMITS, topicSchema } from '@duocmua/domain/forum';
import { cropField } from '@duocmua/domain/validation';
import { useTranslation } from 'react-i18next';

import { CropField, InputField, showToast } from '@/components/ui';
import { FormPage, useDraftForm } from '@/features/forms';
import { draftPhotos, PhotoField } from '@/features/photos';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { postTopic } from '../services/topics';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

const schema = topicSchema.extend({ photos: draftPhotos });

export function NewTopicScreen({
  navigation,
  route,
}: ScreenProps<'NewTopic'>): ReactElement {
  const { t } = useTranslation();
  const { crops } = useMember();
  const crop = cropField.safeParse(route.params?.crop).data;
  const draft = useDraftForm({
    name: 'topic',
    schema,
    defaults: { crop, title: '', body: '', photos: [] },
    send: async ({ photos, ...values }, { id, upload }) =>
      postTopic(id, { ...values, photoUrls: await upload(photos) }),
    onSent(topicId) {
      showToast(t('forum.posted'));
      if (navigation.isFocused()) {
        navigation.replace('Topic', { topicId });
      } else {
        draft.form.reset();
      }
    },
  });
  const { control } = draft.form;

  return (
    <>
      <StackHeader title={t('forum.newTopic')} />
      <FormPage draft={draft} submitLabel={t('forum.post')}>
        <InputField
          control={control}
          name="title"
          label={t('forum.title')}
          placeholder={t('forum.titleExample')}
          limit={FORUM_LIMITS.title.max}
        />
        <InputField
          multiline
          control={control}
          name="body"
          label={t('forum.body')}
          placeholder={t('forum.bodyExample')}
          limit={FORUM_LIMITS.body.max}
        />
        <CropField control={control} name="crop" label={t('common.crop')} first={crops} />
        <PhotoField optional control={control} name="photos" max={FORUM_LIMITS.photos} />
      </FormPage>
    </>
  );
}
