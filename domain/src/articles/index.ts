export { ARTICLE_KINDS, ARTICLE_LIMITS, articleSchema, filingOf } from './article';
export type {
  Article,
  ArticleBody,
  ArticleStatus,
  Headline,
  TakeDownArticle,
  Teaser,
} from './article';
export type { ListBookmarks } from './bookmarks';
export { insertPicture, namePictures, pictureName, placePictures } from './pictures';
