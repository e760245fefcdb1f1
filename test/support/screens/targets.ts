import type { Phone } from '../flows/phone';
import type { Locator } from '@playwright/test';

export type Viewing = Pick<Phone, 'page' | 't'>;

/** Finds something on a phone, whatever its language. */
export type Target = (phone: Viewing) => Locator;

type Role = Parameters<Locator['getByRole']>[0];

// Covered screens stay mounted, and another tab's is hidden only from screen readers.
const inFront =
  (find: Target): Target =>
  phone =>
    find(phone)
      .and(phone.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();

const byRole =
  (role: Role) =>
  (key: string, values?: object): Target =>
    inFront(({ page, t }) => page.getByRole(role, { name: t(key, values) }));

export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const field = byRole('textbox');
export const searchBox = byRole('searchbox');

export const text = (key: string, values?: object): Target =>
  inFront(({ page, t }) => page.getByText(t(key, values)));

/** Words from the sample data, which are the same in every language. */
export const sample = (words: string | RegExp): Target =>
  inFront(({ page }) => page.getByText(words));

export const marked = (testId: string): Target =>
  inFront(({ page }) => page.getByTestId(testId));
