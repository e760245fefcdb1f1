import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { Button, Pill, Row, RowCard, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';

import { useArticleActions } from '../hooks/useArticleActions';

import type { Headline } from '@duocmua/domain/articles';
import type { ComponentProps, ReactElement } from 'react';

export function OwnArticleRow({ headline }: { headline: Headline }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { publish, unpublish, remove } = useArticleActions(headline);
  const { id: articleId, status } = headline;
  const buttons: ComponentProps<typeof Button>[] =
    status === 'published'
      ? [
          {
            label: t('articles.editor.unpublish'),
            variant: 'dangerLink',
            busy: unpublish.isBusy,
            onPress: unpublish.run,
          },
          {
            label: t('articles.editor.read'),
            onPress: () => navigation.navigate('Article', { articleId }),
          },
        ]
      : [
          {
            label: t('common.delete'),
            variant: 'dangerLink',
            busy: remove.isBusy,
            onPress: remove.run,
          },
          {
            label: t('articles.editor.publish'),
            busy: publish.isBusy,
            onPress: publish.run,
          },
        ];
  return (
    <RowCard
      title={headline.title}
      icon={Newspaper}
      photoUrl={headline.coverUrl}
      onPress={() => navigation.navigate('EditArticle', { articleId })}
      testID="own-article"
      footer={
        <Row>
          {buttons.map(button => (
            <Button key={button.label} variant="outlined" small fill {...button} />
          ))}
        </Row>
      }
    >
      <Row wrap>
        <Pill
          label={t(`articles.editor.status.${status}`)}
          tone={status === 'published' ? 'green' : 'amber'}
        />
        <Text variant="small" color="inkSoft">
          {format.age(headline.updatedAt)}
        </Text>
      </Row>
    </RowCard>
  );
}
