import { excerpt } from '@duocmua/domain/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthorLine, Button, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { useAppNavigation } from '@/features/shell';

import type { ReportedPost } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const FOLDED_LENGTH = 240;

/** The post itself, with ways to its author and to where it stands. */
export function ReportedContent({ post }: { post: ReportedPost }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isFolded, setIsFolded] = useState(post.text.length > FOLDED_LENGTH);
  const { authorId, place, title, text } = post;

  const openPost = (): void =>
    place.type === 'listing'
      ? navigation.navigate('Listing', { listingId: place.id })
      : navigation.navigate('Topic', { topicId: place.id });

  return (
    <Column gap="sm">
      <Tappable
        disabled={!authorId}
        onPress={() => authorId && navigation.navigate('Member', { userId: authorId })}
      >
        <AuthorLine
          author={{ ...post, authorIsExpert: false }}
          detail={t(`moderation.queue.type.${post.targetType}`)}
          trailing={authorId && <Icon icon={ChevronRight} size="sm" color="outline" />}
        />
      </Tappable>
      {title ? <Text variant="heading">{title}</Text> : null}
      {text ? <Text>{isFolded ? excerpt(text, FOLDED_LENGTH) : text}</Text> : null}
      <PhotoGallery small urls={post.photoUrls} />
      <Row>
        {isFolded && (
          <Button
            fill
            small
            variant="link"
            label={t('ui.showMore')}
            onPress={() => setIsFolded(false)}
          />
        )}
        <Button
          fill
          small
          variant="link"
          label={t('moderation.queue.open')}
          onPress={openPost}
        />
      </Row>
    </Column>
  );
}
