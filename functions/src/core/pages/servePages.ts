import { unescape } from 'node:querystring';

import * as logger from 'firebase-functions/logger';

import { html } from './html';
import { layOut } from './layout';

import type { Page, PageContent, PageRequest } from './page';
import type { Services } from '../services';
import type { Language } from '@duocmua/domain/text';
import type { IncomingMessage, ServerResponse } from 'node:http';

const PROBLEMS = {
  404: {
    vi: ['Không tìm thấy trang này', 'Hãy xem lại địa chỉ hoặc quét lại mã.'],
    en: ['This page could not be found', 'Check the address, or scan the code again.'],
  },
  500: {
    vi: ['Chưa mở được trang này', 'Hãy chờ một lát rồi tải lại.'],
    en: ['This page could not be opened', 'Wait a moment, then reload it.'],
  },
};

function problemPage(status: keyof typeof PROBLEMS, language: Language): PageContent {
  const [title, advice] = PROBLEMS[status][language];
  return {
    status,
    title,
    body: html`<section class="card">
      <h1>${title}</h1>
      <p>${advice}</p>
    </section>`,
  };
}

function matchPath(pattern: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}/?$`, 'i').exec(
    path,
  );
  return (
    match &&
    Object.fromEntries(
      Object.entries(match.groups ?? {}).map(([name, text]) => [name, unescape(text)]),
    )
  );
}

async function contentAt(
  path: string,
  pages: Page[],
  asked: Omit<PageRequest, 'params'>,
  services: Services,
): Promise<PageContent> {
  try {
    for (const page of pages) {
      const params = matchPath(page.path, path);
      const content = params && (await page.render({ ...asked, params }, services));
      if (content) {
        return content;
      }
    }
    return problemPage(404, asked.language);
  } catch (error) {
    logger.error('A public page failed', error);
    return problemPage(500, asked.language);
  }
}

export async function servePages(
  pages: Page[],
  services: Services,
  { method, url = '/' }: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (method !== 'GET' && method !== 'HEAD') {
    response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    return;
  }
  const [path] = url.split('?');
  const query = new URLSearchParams(url.slice(path.length));
  const asked = { query, language: query.get('lang') === 'en' ? 'en' : 'vi' } as const;
  const content = await contentAt(path, pages, asked, services);
  const { markup, policy } = layOut(content, asked, services.settings);
  response
    .writeHead(content.status ?? 200, {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': policy,
      'X-Content-Type-Options': 'nosniff',
      'Referrer-Policy': 'no-referrer',
      // A correction or a withdrawal must show at the next look.
      'Cache-Control': 'no-cache',
    })
    .end(markup);
}
