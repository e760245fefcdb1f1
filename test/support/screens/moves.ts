import type { Target, Viewing } from './targets';
import type { Page } from '@playwright/test';

/** Opens a link in the running app, as the browser's Back button would, with no page load. */
export function followLink(page: Page, link: string): Promise<void> {
  return page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise<void>(done => requestAnimationFrame(() => setTimeout(done)));
  }, link);
}

export async function tapThrough(phone: Viewing, taps: Target[]): Promise<void> {
  for (const target of taps) {
    await target(phone).click();
  }
}
