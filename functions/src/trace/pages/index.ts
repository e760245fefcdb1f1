import { TRACE_WORDS } from '@duocmua/domain/trace';

import { html } from '../../core';
import { lookUp } from '../store';

import { labelSheet } from './labelSheet';
import { recordPage } from './recordPage';

import type { Page, PageContent, PageRequest, Services } from '../../core';
import type { Trace } from '@duocmua/domain/trace';

type Draw = (trace: Trace, request: PageRequest, services: Services) => PageContent;

function batchPage(path: string, draw: Draw): Page {
  return {
    path,
    async render(request, services): Promise<PageContent> {
      const found = await lookUp(services.db, request.params.code);
      if (found.status === 'found') {
        return draw(found.trace, request, services);
      }
      const { title, text } = TRACE_WORDS[request.language].missing[found.status];
      return {
        status: found.status === 'withdrawn' ? 410 : 404,
        title,
        body: html`<section class="card">
          <h1>${title}</h1>
          <p>${text}</p>
        </section>`,
      };
    },
  };
}

export const TRACE_PAGES = [
  batchPage('/t/:code', recordPage),
  batchPage('/t/:code/labels', labelSheet),
];
