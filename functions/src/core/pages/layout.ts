import { createHash } from 'node:crypto';

import { html } from './html';

import type { PageContent, PageRequest } from './page';
import type { Settings } from '../services';

const STYLES = `
:root{--brand:#1A6B3C;--pale:#E2EEE7;--page:#F4F1EB;--line:#E8E4DB;--ink:#1F2223;--soft:#57595A}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--ink);font:1rem/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
a{color:var(--brand)}
img{max-width:100%;border-radius:12px}
h1{font-size:1.5rem;line-height:1.3;margin:0 0 8px}
h2{font-size:1.125rem;margin:0 0 8px}
body>header{background:var(--brand);color:#fff}
body>header nav,main,body>footer{max-width:42rem;margin:auto;padding:16px}
body>header nav{display:flex;align-items:center;justify-content:space-between;padding-block:4px}
body>header b{font-size:1.25rem}
body>header a{color:inherit;padding:12px 0 12px 16px}
body>footer{padding-top:0}
.card{background:#fff;border:1px solid var(--line);border-radius:16px;padding:16px;margin-bottom:12px}
.soft{color:var(--soft);font-size:.875rem}
.warning{background:#FFF0DB;color:#8A4500;border-radius:12px;padding:12px}
@media print{body{background:none}body>header,body>footer{display:none}main{max-width:none;padding:0}}
`;

const TEXTS = {
  vi: { other: 'en', otherName: 'English', contact: 'Liên hệ' },
  en: { other: 'vi', otherName: 'Tiếng Việt', contact: 'Contact' },
};

function policyFor(styles: string, photoBaseUrl: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(styles).digest('base64')}'`,
    `img-src ${photoBaseUrl}/ data:`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** A whole page, with the content security policy that admits its styles and nothing else. */
export function layOut(
  content: PageContent,
  { language, query }: Omit<PageRequest, 'params'>,
  { contactEmail, photoBaseUrl }: Settings,
): { markup: string; policy: string } {
  const { other, otherName, contact } = TEXTS[language];
  const switched = new URLSearchParams(query);
  switched.set('lang', other);
  const styles = STYLES + (content.styles ?? '');
  const head = html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>${content.title} · Được Mùa</title>`;
  const body = html`<header>
      <nav>
        <b>Được Mùa</b><a href="?${switched.toString()}" lang="${other}">${otherName}</a>
      </nav>
    </header>
    <main>${content.body}</main>
    <footer class="soft">
      ${contact}: <a href="mailto:${contactEmail}">${contactEmail}</a>
    </footer>`;
  return {
    markup: `<!doctype html><html lang="${language}"><head>${head.markup}<style>${styles}</style></head><body>${body.markup}</body></html>`,
    policy: policyFor(styles, photoBaseUrl),
  };
}
