import { currentMember, defineSource, fetchPage } from '@/api';

import type { Filter, Page, RowQuery } from '@/api';
import type { Headline } from '@duocmua/domain/articles';
import type { CropId } from '@duocmua/domain/crops';

const TOP_NEWS = 3;

function published(filter: Filter): RowQuery {
  return {
    path: 'articles',
    where: [filter, ['status', '==', 'published']],
    orderBy: ['publishedAt', 'desc'],
  };
}

const NEWS = published(['kind', '==', 'news']);
const BY_CROP: RowQuery = {
  ...published(['kind', '==', 'technique']),
  orderBy: ['cropOrder', 'asc'],
};

export const newsSource = defineSource<null, Page<Headline>>({
  name: 'news',
  scope: 'public',
  fetch: (_args, cursor) => fetchPage(NEWS, cursor),
});

export const topNewsSource = defineSource<null, Page<Headline>>({
  name: 'topNews',
  scope: 'public',
  fetch: () => fetchPage({ ...NEWS, limit: TOP_NEWS }),
});

export const techniquesSource = defineSource<CropId | null, Page<Headline>>({
  name: 'techniques',
  scope: 'public',
  fetch: (crop, cursor) =>
    fetchPage(crop ? published(['crop', '==', crop]) : BY_CROP, cursor),
});

export const ownHeadlinesSource = defineSource<null, Page<Headline>>({
  name: 'ownHeadlines',
  scope: 'personal',
  fetch: (_args, cursor) =>
    fetchPage(
      {
        path: 'articles',
        where: [['authorId', '==', currentMember().id]],
        orderBy: ['updatedAt', 'desc'],
      },
      cursor,
    ),
});
