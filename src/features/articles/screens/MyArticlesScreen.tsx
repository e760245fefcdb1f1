import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { Guidance, InviteCard, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { OwnArticleRow } from '../components/OwnArticleRow';
import { useOwnHeadlines } from '../hooks/useHeadlines';

import type { ScreenProps } from '@/types/routes';
import type { Headline } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

const renderRow = (row: Headline): ReactElement => <OwnArticleRow headline={row} />;

export function MyArticlesScreen({
  navigation,
}: ScreenProps<'MyArticles'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('articles.editor.mine')} />
      <PagedList
        state={useOwnHeadlines()}
        renderRow={renderRow}
        header={
          <InviteCard
            icon={PenLine}
            title={t('articles.editor.write')}
            text={t('articles.editor.writeText')}
            onPress={() => navigation.navigate('NewArticle')}
          />
        }
        empty={
          <Guidance
            icon={Newspaper}
            title={t('articles.empty.own.title')}
            text={t('articles.empty.own.text')}
          />
        }
      />
    </>
  );
}
