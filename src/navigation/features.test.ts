import { SCREEN_TABLE } from '../../test/support/screens/table';

import { SCREENS } from './features';

const shapeOf = link => link.replace(/:\w+/g, ':');

test('the table that the screenshots, the audit and the benchmark walk has every route', () => {
  expect(
    Object.fromEntries(SCREEN_TABLE.map(({ name, link }) => [name, shapeOf(link)])),
  ).toEqual(
    Object.fromEntries(SCREENS.map(({ name, path }) => [name, shapeOf(`/${path}`)])),
  );
});
