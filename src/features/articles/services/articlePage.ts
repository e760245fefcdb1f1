import { photoKey } from '@duocmua/domain/photos';

import { escapeHtml, renderMarkdown } from './markdown';
import { PAGE_STYLES } from './pageStyles';

import type { Pictures } from './markdown';
import type { Article } from '@duocmua/domain/articles';

export type ShownArticle = Pick<
  Article,
  'title' | 'crop' | 'bodyMarkdown' | 'coverUrl' | 'photoUrls'
> & {
  publishedAt?: number | null;
  /** For a preview: pictures still on the phone, by what stands for their address. */
  unsent?: Pictures;
};

type Setting = { topic: string; date: string; photoBaseUrl: string };

/** A whole page that can run nothing, and loads only the article's own pictures from us. */
export function articlePage(
  { title, bodyMarkdown, coverUrl, photoUrls, unsent }: ShownArticle,
  { topic, date, photoBaseUrl }: Setting,
): string {
  const pictures: Pictures = new Map(unsent);
  for (const url of [coverUrl, ...photoUrls]) {
    if (url && photoKey(url, photoBaseUrl)) {
      pictures.set(url, url);
    }
  }
  const cover = coverUrl && pictures.get(coverUrl);
  const policy = `default-src 'none'; base-uri 'none'; form-action 'none'; style-src 'unsafe-inline'; img-src ${photoBaseUrl}/ data:`;
  return `<!doctype html>
<html lang="vi">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${escapeHtml(policy)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
${cover ? `<img class="cover" src="${escapeHtml(cover)}" alt="">` : ''}
<article>
<div class="facts"><b>${escapeHtml(topic)}</b> ${escapeHtml(date)}</div>
<h1>${escapeHtml(title)}</h1>
${renderMarkdown(bodyMarkdown, pictures)}
</article>
</body>
</html>`;
}
