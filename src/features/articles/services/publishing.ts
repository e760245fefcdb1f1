import { filingOf, placePictures } from '@duocmua/domain/articles';

import {
  callWrite,
  changeDoc,
  currentMember,
  FailureError,
  loadSource,
  mergeDocs,
  patchRow,
  refreshSources,
  removeDoc,
  serverTime,
  toFailure,
} from '@/api';

import { articleSource, ownArticleSource } from './articles';
import {
  newsSource,
  ownHeadlinesSource,
  techniquesSource,
  topNewsSource,
} from './headlines';

import type { ArticleValues } from './articleForm';
import type { Sending } from '@/features/forms';
import type { ArticleStatus, Headline, TakeDownArticle } from '@duocmua/domain/articles';

type Target = Pick<Headline, 'id' | 'publishedAt' | 'status'>;

function showChange(): void {
  refreshSources(
    ownHeadlinesSource,
    newsSource,
    topNewsSource,
    techniquesSource,
    articleSource,
  );
}

/** Gives `send` the fields of an article's standing. Only its first publishing dates it. */
async function writeStanding(
  { status, publishedAt }: Target,
  send: (standing: object) => Promise<void>,
): Promise<void> {
  const standing = { status, updatedAt: serverTime() };
  if (publishedAt === null) {
    const date = status === 'published' ? serverTime() : null;
    await send({ ...standing, publishedAt: date }).catch(error => {
      if (toFailure(error).kind !== 'denied') {
        throw error;
      }
      // A try whose answer was lost has dated it, and the rules won't let that move.
      return send(standing);
    });
  } else {
    await send(standing);
  }
}

/** A form may open on a saved copy, and sending an old one would undo a later correction. */
export async function requireLatest({ id, updatedAt }: Headline): Promise<void> {
  if ((await loadSource(ownArticleSource, id))?.updatedAt !== updatedAt) {
    refreshSources(ownArticleSource);
    throw new FailureError('conflict');
  }
}

export async function saveArticle(
  target: Target,
  { title, text, cover, pictures, ...filing }: ArticleValues,
  upload: Sending['upload'],
): Promise<void> {
  const authorId = currentMember().id;
  const urls = await upload([...pictures, ...cover]);
  const photoUrls = urls.slice(0, pictures.length);
  const coverUrl = urls[pictures.length] ?? null;
  const bodyMarkdown = placePictures(
    text,
    pictures.map(({ id }, index) => ({ id, url: urls[index] })),
  );
  const headline = { ...filingOf(filing), title, coverUrl, authorId };
  await writeStanding(target, standing =>
    mergeDocs({
      [`articles/${target.id}`]: { ...headline, ...standing },
      [`articleBodies/${target.id}`]: { bodyMarkdown, photoUrls, authorId },
    }),
  );
  showChange();
  // So that the form next opens on this version. If it fails, that opening reads it.
  loadSource(ownArticleSource, target.id).catch(() => undefined);
}

export async function setStatus(
  headline: Headline,
  status: ArticleStatus,
): Promise<void> {
  await writeStanding({ ...headline, status }, standing =>
    changeDoc(`articles/${headline.id}`, standing),
  );
  await patchRow(ownHeadlinesSource, headline.id, row => ({ ...row, status }));
  showChange();
}

export async function takeDownArticle(id: string): Promise<void> {
  await callWrite<TakeDownArticle>('takeDownArticle', { id });
  showChange();
}

/** The server then removes its body, its pictures and its bookmarks. */
export async function deleteArticle(id: string): Promise<void> {
  await removeDoc(`articles/${id}`);
  await patchRow(ownHeadlinesSource, id, () => null);
}
