export { ARTICLE_KINDS, ARTICLE_LIMITS, articleSchema, filingOf } from './article';
export type {
  Article,
  ArticleBody,
  ArticleStatus,
  Headline,
  TakeDownArticle,
  Teaser,
} from './article';
export { insertPicture, namePictures, pictureName, placePictures } from './pictures';
