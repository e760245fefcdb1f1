import { expect } from '@playwright/test';

import type { Page } from '@playwright/test';

/** A closed sheet stays in the page, buttons and all, until it has faded. */
export async function sheetsGone(page: Page): Promise<void> {
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}
