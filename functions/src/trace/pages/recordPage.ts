import { photoKey, thumbnailOf } from '@duocmua/domain/photos';
import {
  batchFacts,
  formatBatchCode,
  intervalRemark,
  labelsAddress,
  TRACE_WORDS,
} from '@duocmua/domain/trace';

import { html } from '../../core';

import { historyPages } from './history';
import { RECORD_STYLES } from './recordStyles';

import type { Html, PageContent, PageRequest, Services } from '../../core';
import type { Language } from '@duocmua/domain/text';
import type { Trace, TraceWords } from '@duocmua/domain/trace';

function summary(trace: Trace, words: TraceWords, { clock, settings }: Services): Html {
  const { photoUrl, certifications } = trace;
  const photo =
    photoUrl &&
    photoKey(photoUrl, settings.photoBaseUrl) &&
    html`<a href="${photoUrl}">
      <img class="photo" src="${thumbnailOf(photoUrl)}" alt="${words.fields.photoUrl}" />
    </a>`;
  const facts = batchFacts(trace, words, clock.now()).map(
    ({ label, value }) =>
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  const declared = html`<div class="declared">
    <div class="soft">${words.declared}</div>
    ${certifications.map(name => html`<span class="pill">${name}</span>`)}
  </div>`;
  return html`<section class="card">
    ${photo}
    <div class="kicker">${words.title}</div>
    <h1>${trace.product}</h1>
    <span class="pill">${words.code}: ${formatBatchCode(trace.code)}</span>
    <dl>${facts}</dl>
    ${certifications.length > 0 && declared}
  </section>`;
}

function card(title: string, content: Html | string, look = ''): Html {
  return html`<section class="card ${look}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function pager(page: number, total: number, language: Language): Html {
  const { previous, next, position } = TRACE_WORDS[language].paging;
  const link = (to: number, label: string): Html =>
    html`<a class="link" href="?page=${to}&amp;lang=${language}">${label}</a>`;
  return html`<nav class="pages">
    ${page > 1 && link(page - 1, previous)}
    <span>${position(page, total)}</span>
    ${page < total && link(page + 1, next)}
  </nav>`;
}

export function recordPage(
  trace: Trace,
  { language, query }: PageRequest,
  services: Services,
): PageContent {
  const words = TRACE_WORDS[language];
  const remark = intervalRemark(trace, words);
  const pages = historyPages(trace, words);
  const asked = Number(query.get('page'));
  const page = pages[asked - 1] ? asked : 1;
  const { events, corrections } = pages[page - 1];
  const list = (name: 'timeline' | 'corrections', items: Html[]): Html | false =>
    items.length > 0 &&
    card(
      words[name],
      html`<ol>
        ${items}
      </ol>`,
      name,
    );
  const labels = labelsAddress(services.settings.publicBaseUrl, trace.code);
  const head = [
    summary(trace, words, services),
    remark && card(remark.title, remark.text, `remark ${remark.tone}`),
  ];
  const parts = [
    remark?.tone === 'red' ? head.reverse() : head,
    trace.events.length === 0 && card(words.timeline, words.noEvents),
    list('timeline', events),
    list('corrections', corrections),
    pages.length > 1 && pager(page, pages.length, language),
  ];
  return {
    title: trace.product,
    styles: RECORD_STYLES,
    body: html`${parts}
      <p class="soft">${words.disclaimer}</p>
      <a class="link" href="${labels}?lang=${language}">${words.labels.title}</a>`,
  };
}
