import { appAddress } from '../../../dev/run/appServer';
import { i18n } from '../../../src/i18n/i18n';
import { testPhoto } from '../photo';
import { ports } from '../stack';

import { phoneOptions } from './browser';
import { spoilLink } from './lossyLink';
import { onPageError } from './pageErrors';
import { phoneStorage } from './phoneStorage';

import type { Losses, LossyLink } from './lossyLink';
import type { Admin } from '../../../dev/admin';
import type { Member } from '@duocmua/domain/accounts';
import type { Language } from '@duocmua/domain/text';
import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export type PhoneOptions = BrowserContextOptions & {
  /** Who is signed in; null for a guest. */
  as: Member | null;
  language?: Language;
};

/** One person's phone, with the app on it. */
export type Phone = {
  page: Page;
  member: Member;
  /** The app's own texts, in this phone's language. */
  t: TFunction;
  /** Starts the app afresh, online or not: at `path`, or where it was. */
  restart(path?: string): Promise<void>;
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  spoilLink(losses: Losses): Promise<LossyLink>;
  /** Taps what opens the gallery or camera and picks these pictures, or else a test photo. */
  choosePhotos(opener: Locator, photos?: Buffer[]): Promise<void>;
  close(): Promise<void>;
};

export async function newPhone(
  browser: Browser,
  admin: Admin,
  { as: member, language = 'vi', permissions = [], ...options }: PhoneOptions,
  onError: (error: string) => void,
): Promise<Phone> {
  const storageState = await phoneStorage(admin, member?.id, language);
  const context = await browser.newContext({
    ...phoneOptions,
    ...options,
    permissions: [...phoneOptions.permissions!, ...permissions],
    storageState,
  });
  onPageError(context, onError);
  const page = await context.newPage();
  let isOnline = true;
  const setOnline = (online: boolean): Promise<void> => {
    isOnline = online;
    return context.setOffline(!online);
  };
  return {
    page,
    member: member!,
    t: i18n.getFixedT(language),
    async restart(path) {
      await (path ? page.goto(path) : page.reload());
      await page.locator('#splash').waitFor({ state: 'detached' });
    },
    async goOffline() {
      // On a phone the app's own files are installed, so they load with no connection.
      await context.route(`${appAddress(ports)}/**`, async route =>
        route.fulfill({ response: await route.fetch() }),
      );
      await setOnline(false);
    },
    goOnline: () => setOnline(true),
    spoilLink: losses => spoilLink(context, () => isOnline, losses),
    async choosePhotos(opener, photos) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        opener.click(),
      ]);
      await chooser.setFiles(
        (photos ?? [await testPhoto()]).map((buffer, position) => ({
          name: `photo-${position}.jpg`,
          mimeType: 'image/jpeg',
          buffer,
        })),
      );
    },
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}
