import { describeCorrections, describeEvents } from '@duocmua/domain/trace';

import { html } from '../../core';

import type { Html } from '../../core';
import type { EventPassage, History, Passage, TraceWords } from '@duocmua/domain/trace';

// What is left of 30 KB after the styles and the largest possible summary.
const PAGE_BYTES = 16_000;

type HistoryPage = Record<keyof History, Html[]>;

function item({ title, times, lines, flag }: Passage & Partial<EventPassage>): Html {
  return html`<li class="${flag?.tone}">
    <h3>${title}</h3>
    ${times.map(time => html`<div class="soft">${time}</div>`)}
    ${flag && html`<span class="pill">${flag.label}</span>`}
    ${lines.map(line => html`<p>${line}</p>`)}
  </li>`;
}

/** Events and then corrections, cut into pages by their size. There is always a first page. */
export function historyPages(history: History, words: TraceWords): HistoryPage[] {
  const passages = {
    events: describeEvents(history, words),
    corrections: describeCorrections(history, words),
  };
  const pages: HistoryPage[] = [{ events: [], corrections: [] }];
  let used = 0;
  for (const list of ['events', 'corrections'] as const) {
    for (const entry of passages[list].map(item)) {
      const bytes = Buffer.byteLength(entry.markup);
      if (used + bytes > PAGE_BYTES) {
        pages.push({ events: [], corrections: [] });
        used = 0;
      }
      pages[pages.length - 1][list].push(entry);
      used += bytes;
    }
  }
  return pages;
}
