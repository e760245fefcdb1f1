import type { Phone } from './phone';
import type { Locator } from '@playwright/test';

type Find = (key: string, values?: object) => Locator;

/** Finds a phone's controls and texts by their translation keys. */
export function controlsOf({
  page,
  t,
}: Phone): Record<'button' | 'field' | 'tab' | 'text', Find> {
  const byRole =
    (role: 'button' | 'textbox' | 'tab'): Find =>
    (key, values) =>
      page.getByRole(role, { name: t(key, values), exact: true });
  return {
    button: byRole('button'),
    field: byRole('textbox'),
    tab: byRole('tab'),
    text: (key, values) =>
      page.getByText(t(key, values), { exact: true }).filter({ visible: true }),
  };
}
