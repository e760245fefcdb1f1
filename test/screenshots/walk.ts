import { LANGUAGES } from '@duocmua/domain/text';

import { followLink, tapThrough } from '../support/screens';
import { layoutFlaws } from '../support/screens/audit';

import { scaleText, switchLanguage } from './looks';
import { MOMENTS } from './moments';

import type { Album } from './album';
import type { Look } from './looks';
import type { Scene } from './moments';
import type { State } from './states';
import type { Phone } from '../support/flows/phone';
import type { Page } from '@playwright/test';

type Tour = {
  scenes: Scene[];
  state: State;
  looks: Look[];
  fill(link: string): string;
  album: Album;
  onFlaw(flaw: string): void;
};

const MOST_SCREENFULS = 3;
const SLIDE_MS = 500;

async function settle({ page, t }: Phone): Promise<void> {
  await page.waitForFunction(
    loading =>
      !document.querySelector(
        `body:not(:has([aria-modal])) :is([aria-label="${loading}"], [aria-busy=true])`,
      ) && [...document.images].every(image => image.complete),
    t('common.loading'),
  );
}

/** Scrolls the screen in front, and answers whether it has that many screenfuls. */
function scrollTo(page: Page, screenful: number): Promise<boolean> {
  return page.evaluate(position => {
    let box = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    while (box && getComputedStyle(box).overflowY !== 'auto') {
      box = box.parentElement;
    }
    const before = box?.scrollTop ?? 0;
    if (box) {
      box.scrollTop = position * (box.clientHeight - 24);
    }
    return position === 0 || (box?.scrollTop ?? 0) > before + 40;
  }, screenful);
}

async function open(
  phone: Phone,
  scene: Scene,
  link: string,
  isFull: boolean,
): Promise<void> {
  // Going straight to the link that is open would keep the last scene's panes and sheets.
  if (new URL(phone.page.url()).pathname === link) {
    await followLink(phone.page, '/trace');
  }
  await followLink(phone.page, link);
  if (MOMENTS.includes(scene)) {
    await scene.act?.(phone);
    await tapThrough(phone, scene.taps);
    await phone.page.waitForTimeout(SLIDE_MS);
  }
  if (isFull) {
    await scene.shows(phone).waitFor();
  }
  await settle(phone);
}

async function photograph(
  { page }: Phone,
  { name }: Scene,
  look: Look,
  { state, album, onFlaw }: Tour,
): Promise<void> {
  const group = `${state.name}/${look.name}`;
  const most = state.name === 'full' ? MOST_SCREENFULS : 1;
  await scaleText(page, look.scale);
  for (let part = 0; part < most && (await scrollTo(page, part)); part += 1) {
    await page.screenshot({ path: album.add(group, name, part) });
  }
  (await layoutFlaws(page)).forEach(flaw => onFlaw(`${group}/${name}: ${flaw}`));
}

/** Takes one person's pictures of one state, with a single page load. */
export async function walk(phone: Phone, tour: Tour): Promise<void> {
  const { scenes, state, looks, onFlaw } = tour;
  const fill = state.fill ?? tour.fill;
  await state.arrange?.(phone);
  await phone.restart('/');
  if (state.afterVisits) {
    for (const scene of scenes) {
      await open(phone, scene, fill(scene.link), true);
    }
    await state.afterVisits(phone);
  }
  for (const language of LANGUAGES.filter(each =>
    looks.some(look => look.language === each),
  )) {
    await switchLanguage(phone, language);
    for (const scene of scenes) {
      // The picture of a screen that didn't open shows why.
      await open(phone, scene, fill(scene.link), state.name === 'full').catch(error =>
        onFlaw(
          `${state.name}/${language}/${scene.name}: ${error.message.split('\n')[0]}`,
        ),
      );
      for (const look of looks.filter(each => each.language === language)) {
        await photograph(phone, scene, look, tour);
      }
      await phone.page.keyboard.press('Escape');
      await scene.undo?.(phone).click();
    }
  }
}
