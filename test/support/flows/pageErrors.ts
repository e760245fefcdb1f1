import type { BrowserContext } from '@playwright/test';

// Chromium's own line for a refused or dropped request. The app can't silence it.
const FAILED_REQUEST = /^Failed to load resource:/;

export function onPageError(
  context: BrowserContext,
  listener: (error: string) => void,
): void {
  context.on('weberror', event => listener(event.error().stack || String(event.error())));
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
      listener(message.text());
    }
  });
}
