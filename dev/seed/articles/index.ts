import { filingOf, placePictures } from '@duocmua/domain/articles';
import { DAY_MS, HOUR_MS } from '@duocmua/domain/dates';

import { NEWS } from './news';
import { TECHNIQUES } from './techniques';

import type { Sample } from './sample';
import type { SeedContext, Seeder } from '../context';

const CREDIT = '_Bài mẫu do mô hình AI viết, chưa qua chuyên gia thẩm định._';
const ROUND_MS = 14 * DAY_MS;

/** Each round after the first is an older copy with no pictures. */
async function documentsOf(
  { people, now, photo }: SeedContext,
  { crop, title, text, cover, figure, hoursAgo, ...sample }: Sample,
  round: number,
): Promise<Record<string, object>> {
  const id = round === 0 ? sample.id : `${sample.id}-${round}`;
  const authorId = people.editor.id;
  const [coverUrl, figureUrl] = await Promise.all(
    [cover, figure].map(svg => (svg && round === 0 ? photo(authorId, svg) : null)),
  );
  const pictures = figureUrl ? [{ id: 'hinh', url: figureUrl }] : [];
  const publishedAt = new Date(now - hoursAgo * HOUR_MS - round * ROUND_MS);
  return {
    [`articles/${id}`]: {
      ...filingOf({ kind: crop ? 'technique' : 'news', crop: crop ?? null }),
      title,
      coverUrl,
      status: 'published',
      publishedAt,
      updatedAt: publishedAt,
      authorId,
    },
    [`articleBodies/${id}`]: {
      bodyMarkdown: placePictures(`${text}\n\n${CREDIT}`, pictures),
      photoUrls: pictures.map(({ url }) => url),
      authorId,
    },
  };
}

export const seedArticles: Seeder = async context => {
  for (let round = 0; round < context.scale; round++) {
    const documents = await Promise.all(
      [...NEWS, ...TECHNIQUES].map(sample => documentsOf(context, sample, round)),
    );
    await context.setAll(Object.assign({}, ...documents));
  }
};
