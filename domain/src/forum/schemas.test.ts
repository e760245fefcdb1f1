import { z } from 'zod';

import { replySchema, topicSchema } from '.';

const topic = { crop: 'rice', title: 'Lúa vàng lá', body: 'Nhờ cả nhà chỉ giúp.' };

test('a decomposed title is measured and stored composed', () => {
  const parse = title =>
    topicSchema.safeParse({ ...topic, title: title.normalize('NFD') });
  expect(parse('Bệnh').error?.issues).toMatchObject([
    { path: ['title'], message: 'validation.tooShort {"min":5}' },
  ]);
  expect(parse(' Bệnh lá ').data?.title).toBe('Bệnh lá');
});

test.each([
  ['text alone', 'Ừ', [], true],
  ['a photo alone', '', ['photo'], true],
  ['only spaces', ' \n ', [], false],
])('a reply of %s', (_name, body, photos, isValid) => {
  expect(replySchema(z.array(z.string())).safeParse({ body, photos }).success).toBe(
    isValid,
  );
});
