import { DELETION_GUIDE, PRIVACY_NOTICE, TERMS } from '@duocmua/domain/legal';

import { html } from '../core';

import type { Page, PageContent } from '../core';
import type { LegalText } from '@duocmua/domain/legal';

function legalPage(path: string, text: LegalText): Page {
  return {
    path,
    async render({ language }): Promise<PageContent> {
      const { title, lead, sections } = text[language];
      const cards = sections.map(
        ({ heading, paragraphs }) =>
          html`<section class="card">
            <h2>${heading}</h2>
            ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
          </section>`,
      );
      return {
        title,
        body: html`<h1>${title}</h1>
          <p>${lead}</p>
          ${cards}`,
        styles: '.card p{margin:8px 0 0}',
      };
    },
  };
}

export const LEGAL_PAGES = [
  legalPage('/terms', TERMS),
  legalPage('/privacy', PRIVACY_NOTICE),
  legalPage('/delete-account', DELETION_GUIDE),
];
