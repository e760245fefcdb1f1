import { excerpt } from '@duocmua/domain/text';
import { formatBatchCode, TRACE_WORDS, traceAddress } from '@duocmua/domain/trace';

import { html } from '../../core';

import { qrSymbol } from './qrSymbol';

import type { PageContent, PageRequest, Services } from '../../core';
import type { Trace } from '@duocmua/domain/trace';

const LABELS = 21;
const PRODUCT_LENGTH = 56;
const NAME_LENGTH = 40;

// The measures of the common A4 sticker sheet of 3 by 7.
const STYLES = `
@page{size:A4;margin:0}
main{max-width:218mm}
.unseen{position:absolute;width:0;height:0}
.sheet{display:grid;grid-template-columns:repeat(auto-fill,63.5mm);grid-auto-rows:38.1mm;column-gap:2.5mm;justify-content:center;background:#fff;border-radius:16px;padding:6mm 0}
.label{display:flex;align-items:center;overflow:hidden;padding-right:2mm;border:.2mm dashed #bbb;border-radius:2mm;color:#000;font-size:7pt;line-height:1.25}
.label svg{flex:none;width:31mm;height:31mm}
.label div{display:grid;gap:1mm}
.label b,.label span{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden}
.label b{font-size:9pt;-webkit-line-clamp:3}
.label code{font:700 10pt ui-monospace,monospace;white-space:nowrap}
.label i{color:var(--brand);font-style:normal;font-size:6.5pt}
@media print{main{max-width:none}.card{display:none}.sheet{grid-template-columns:repeat(3,63.5mm);padding:15.1mm 0 0}}
`;

export function labelSheet(
  { code, product, producerName }: Trace,
  { language }: PageRequest,
  { settings }: Services,
): PageContent {
  const { labels, formerMember } = TRACE_WORDS[language];
  const address = traceAddress(settings.publicBaseUrl, code);
  const label = html`<div class="label">
    <svg role="img" aria-label="QR"><use href="#qr" /></svg>
    <div>
      <b>${excerpt(product, PRODUCT_LENGTH)}</b>
      <span>${excerpt(producerName ?? formerMember, NAME_LENGTH)}</span>
      <code>${formatBatchCode(code)}</code>
      <i>${labels.scan}<br />Được Mùa</i>
    </div>
  </div>`;
  return {
    title: `${labels.title}: ${product}`,
    styles: STYLES,
    body: html`<section class="card">
        <h1>${labels.title}</h1>
        <p>${labels.advice}</p>
        <a href="${address}?lang=${language}">${labels.back}</a>
      </section>
      ${qrSymbol(address)}
      <div class="sheet">${Array.from({ length: LABELS }, () => label)}</div>`,
  };
}
