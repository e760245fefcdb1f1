import fc from 'fast-check';

import { articlePage } from './articlePage';

const OURS = 'https://photos.example/me/0a1b.jpg';
const FOREIGN = 'https://photos.example.other.example/me/0a1b.jpg';

const pageOf = article =>
  articlePage(
    {
      title: 'Lúa',
      bodyMarkdown: '',
      coverUrl: null,
      photoUrls: [OURS, FOREIGN],
      ...article,
    },
    { topic: 'Tin tức', date: '08/01/2027', photoBaseUrl: 'https://photos.example' },
  );
const bodyOf = bodyMarkdown =>
  /<\/h1>\n(.*)\n<\/article>/s.exec(pageOf({ bodyMarkdown }))[1].trim();

test('draws headings, lists, tables and captioned pictures', () => {
  const body = bodyOf(
    `## Bón\n\n- **một**\n\n| a |\n| - |\n| b |\n\n![Lá *vàng*](${OURS})`,
  );
  expect(body).toContain('<h2>Bón</h2>');
  expect(body).toContain('<li><strong>một</strong></li>');
  expect(body).toContain('<td>b</td>');
  expect(body).toContain(
    `<img src="${OURS}" alt=""><span class="caption">Lá vàng</span>`,
  );
});

test('HTML in the title, the text or a caption stays text', () => {
  const tag = '<script>alert(1)</script>';
  const page = pageOf({ title: tag, bodyMarkdown: `${tag}\n\n![${tag}](${OURS})` });
  expect(page).not.toContain('<script');
  expect(page.match(/&lt;script&gt;/g)).toHaveLength(4);
  expect(page).toContain("default-src 'none'");
});

test.each([
  'http://a.example',
  'tel:113',
  'duocmua://news',
  '//a.example',
  'java&#115;cript:x',
  '#a',
])('%s is no link', url =>
  expect(bodyOf(`[đây](${url}) <${url}>`)).not.toContain('href'),
);

test('an https address is a link', () => {
  expect(bodyOf('[đây](https://a.example/?x=1&y="2")')).toBe(
    '<p><a href="https://a.example/?x=1&amp;y=%222%22">đây</a></p>',
  );
});

test.each([FOREIGN, 'https://photos.example/you/99.jpg', 'data:image/png;base64,AAAA'])(
  'the picture %s is left out',
  url => expect(bodyOf(`![Lá](${url})`)).toBe('<p></p>'),
);

test('a cover shows only from our photo address', () => {
  expect(pageOf({ coverUrl: OURS })).toContain(`class="cover" src="${OURS}"`);
  expect(pageOf({ coverUrl: FOREIGN })).not.toContain('<img');
});

test('no text makes a tag or an attribute of its own', () => {
  const piece = fc.constantFrom(
    ...[
      '<',
      '>',
      '"',
      '![',
      '[',
      '](',
      ')',
      '\n\n',
      '*',
      '`',
      ' ',
      '&#60;',
      ' onerror=x',
    ],
    ...['img', 'iframe', 'https://a.example', 'data:', OURS],
  );
  const ALLOWED = new RegExp(
    `^<(/?(p|em|strong|code|pre|ul|li|hr|br|blockquote|a|span)|span class="caption"|a href="https://[^"]+"|img src="${OURS}" alt="")>$`,
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), pieces => {
      const tags = bodyOf(pieces.join('').replaceAll('```', '')).match(/<[^>]*>/g) ?? [];
      expect(tags.filter(tag => !ALLOWED.test(tag))).toEqual([]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
