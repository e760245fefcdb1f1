import { DELETION_GUIDE, PRIVACY_NOTICE, TERMS } from '@duocmua/domain/legal';

import { setUpServer } from '../support/server';

const server = setUpServer();

test.each([
  ['/terms', TERMS],
  ['/privacy', PRIVACY_NOTICE],
  ['/delete-account', DELETION_GUIDE],
])('%s is public in both languages, with the contact address', async (path, text) => {
  for (const [query, { sections }] of [
    ['', text.vi],
    ['?lang=en', text.en],
  ]) {
    const { status, body } = await server.page(path + query);
    expect(status).toBe(200);
    expect(body).toContain(`mailto:${server.settings.contactEmail}`);
    expect(
      sections
        .flatMap(each => each.paragraphs)
        .filter(paragraph => !body.includes(paragraph)),
    ).toEqual([]);
  }
  const outline = ({ sections }) => sections.map(each => each.paragraphs.length);
  expect(outline(text.en)).toEqual(outline(text.vi));
});
