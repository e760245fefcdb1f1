import { AxeBuilder } from '@axe-core/playwright';

import { vi } from '../../../src/i18n/locales/vi';

import type { Page } from '@playwright/test';

const TOUCH_DP = 48;
const RAW_TEXT = `\\b(${Object.keys(vi).join('|')})\\.[a-zA-Z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`;

/** Runs in the page. */
function inspect({ touch, rawText }: { touch: number; rawText: string }): string[] {
  const CONTROL =
    'a[href], button, input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const flaws: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    const box = element.getBoundingClientRect();
    if (box.width * box.height === 0 || element.closest('[aria-hidden=true], svg')) {
      continue;
    }
    const label = element.getAttribute('aria-label') ?? '';
    const name = `<${element.localName}> "${(label || element.innerText).slice(0, 40)}"`;
    const { cursor, overflowX } = getComputedStyle(element);
    const isScroller = /auto|scroll/.test(
      overflowX + getComputedStyle(element).overflowY,
    );
    const words = [...element.childNodes]
      .map(node => (node.nodeType === Node.TEXT_NODE ? node.textContent : ''))
      .join('');

    if (element.matches(CONTROL) && Math.min(box.width, box.height) < touch - 0.5) {
      flaws.push(`${name} is only ${Math.round(box.width)}×${Math.round(box.height)}`);
    }
    const isPressable = cursor === 'pointer' || (element.tabIndex >= 0 && !isScroller);
    if (isPressable && !element.closest(`${CONTROL}, iframe`)) {
      flaws.push(`${name} can be pressed but has no role`);
    }
    if (
      new RegExp(rawText).test(`${words} ${label} ${element.getAttribute('placeholder')}`)
    ) {
      flaws.push(`${name} shows a raw key or value`);
    }
    if (words || element.matches(CONTROL)) {
      let parent = element.parentElement;
      while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflowX)) {
        parent = parent.parentElement;
      }
      if (!parent && (box.left < -1 || box.right > innerWidth + 1)) {
        flaws.push(`${name} runs off the side`);
      }
    }
  }
  return flaws;
}

/** Small targets, missing roles, raw keys and whatever runs off the side. */
export function layoutFlaws(page: Page): Promise<string[]> {
  return page.evaluate(inspect, { touch: TOUCH_DP, rawText: RAW_TEXT });
}

/** What axe calls serious or critical, which includes a control with no name. */
export async function accessFlaws(page: Page): Promise<string[]> {
  // An article's frame runs no scripts, and the usual mode opens a second page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
