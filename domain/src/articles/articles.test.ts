import fc from 'fast-check';

import { articleSchema, filingOf, insertPicture, namePictures, placePictures } from '.';

const LEAF = { id: 'draftAAAAA', url: 'https://photos.example/me/0a1b2c.jpg' };
const ROOT = { id: 'draftBBBBB', url: 'https://photos.example/me/3d4e5f.jpg' };

test('a technique needs a crop, and news keeps none', () => {
  const typed = {
    kind: 'technique',
    crop: null,
    title: 'Bón phân',
    text: 'Chia ba lần bón',
  };
  expect(articleSchema.safeParse(typed).error.issues).toMatchObject([
    { path: ['crop'], message: 'validation.chooseCrop' },
  ]);
  expect(articleSchema.safeParse({ ...typed, kind: 'news' }).success).toBe(true);
  expect(filingOf({ kind: 'news', crop: 'rice' }).crop).toBeNull();
  expect(filingOf({ kind: 'technique', crop: 'rice' }).cropOrder).toBe(0);
});

test('a picture is inserted after the line under the cursor, never inside a word', () => {
  expect(insertPicture('Một hai\n\nBa', LEAF.id, 2)).toBe(
    'Một hai\n\n![](anh-AAAAA)\n\nBa',
  );
  expect(insertPicture('', LEAF.id, 9)).toBe('![](anh-AAAAA)');
});

test('an unmarked picture goes last, and a removed one takes its mark with it', () => {
  const text = 'Đầu ![Lá [1] (cũ)](anh-AAAAA) giữa ![Mất](anh-CCCCC)cuối';
  expect(placePictures(text, [ROOT, LEAF])).toBe(
    `Đầu ![Lá [1] (cũ)](${LEAF.url}) giữa cuối\n\n![](${ROOT.url})`,
  );
});

test('opening an article and saving it unchanged keeps its text', () => {
  const piece = fc.constantFrom(
    'Lúa ',
    '\n\n',
    '![$& lá](anh-AAAAA)',
    '![',
    '](',
    ')',
    '$1',
  );
  const urls = [LEAF.url, ROOT.url];
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const stored = placePictures(pieces.join(''), [LEAF, ROOT]);
      const edited = namePictures(stored, urls);
      expect(edited).not.toContain('https://');
      expect(
        placePictures(
          edited,
          urls.map(url => ({ id: url, url })),
        ),
      ).toBe(stored);
    }),
    { seed: 11, numRuns: 300 },
  );
});
