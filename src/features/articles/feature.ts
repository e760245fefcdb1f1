import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';

import { ArticleScreen } from './screens/ArticleScreen';
import { EditArticleScreen } from './screens/EditArticleScreen';
import { MyArticlesScreen } from './screens/MyArticlesScreen';
import { NewArticleScreen } from './screens/NewArticleScreen';
import { NewsScreen } from './screens/NewsScreen';

import type { AppFeature } from '@/types/routes';

type ArticlesRoutes = {
  News: undefined;
  Article: { articleId: string };
  MyArticles: undefined;
  NewArticle: undefined;
  EditArticle: { articleId: string };
};

declare module '@/types/routes' {
  interface Routes extends ArticlesRoutes {}
}

export const articles: AppFeature<ArticlesRoutes> = {
  screens: {
    News: { screen: () => NewsScreen, path: 'news' },
    Article: { screen: () => ArticleScreen, path: 'news/:articleId', tab: 'News' },
    NewArticle: {
      screen: () => NewArticleScreen,
      path: 'editor/write',
      gate: { needs: 'editor', title: 'articles.editor.write' },
      menu: { section: 'articles', label: 'articles.editor.write', icon: PenLine },
    },
    MyArticles: {
      screen: () => MyArticlesScreen,
      path: 'editor/articles',
      gate: { needs: 'editor', title: 'articles.editor.mine' },
      menu: { section: 'articles', label: 'articles.editor.mine', icon: Newspaper },
    },
    EditArticle: {
      screen: () => EditArticleScreen,
      path: 'editor/articles/:articleId',
      gate: { needs: 'editor', title: 'articles.editor.edit' },
    },
  },
};
