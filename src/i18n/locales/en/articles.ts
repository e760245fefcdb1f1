import type { English } from '../../types';

export const articles: English<'articles'> = {};
