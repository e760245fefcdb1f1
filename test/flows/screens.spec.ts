import { expect, sheetsGone, test } from '../support/flows';
import {
  findSamples,
  followLink,
  SCREEN_TABLE,
  screenNamed,
  tapThrough,
  VIEWERS,
} from '../support/screens';
import { accessFlaws, layoutFlaws } from '../support/screens/audit';

for (const viewer of VIEWERS) {
  test(`every screen of the ${viewer} opens, and can be read and tapped`, async ({
    openApp,
    admin,
  }) => {
    test.slow();
    const { people, fill } = await findSamples(admin);
    const phone = await openApp({ as: people[viewer] });
    const { page } = phone;

    for (const screen of SCREEN_TABLE.filter(({ as }) => as === viewer)) {
      await test.step(screen.name, async () => {
        await followLink(page, fill(screenNamed(screen.from ?? screen.name).link));
        await tapThrough(phone, screen.taps);
        await expect(page).toHaveURL(
          new RegExp(`\\d${screen.link.replace(/:\w+|\*/g, '[^/]+')}(\\?.*)?$`),
        );
        await screen.shows(phone).waitFor();
        await sheetsGone(page);
        const flaws = [...(await layoutFlaws(page)), ...(await accessFlaws(page))];
        expect.soft(flaws, screen.name).toEqual([]);
      });
    }
  });
}
