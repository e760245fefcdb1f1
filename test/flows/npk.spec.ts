import { expect, test } from '../support/flows';

const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const tap = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

async function enterGrade(scope, ...percents) {
  for (const [index, name] of ['N', 'P₂O₅', 'K₂O'].entries()) {
    await field(scope, name).fill(percents[index]);
  }
}

test('acceptance 5: 16-16-8 is mixed from urea, DAP and MOP, by a guest who is offline', async ({
  openApp,
}) => {
  const { page, goOffline } = await openApp({ as: null, path: '/npk', language: 'en' });
  await goOffline();
  await page.getByRole('radio', { name: '20-20-15' }).click();
  await expect(page.getByTestId('amounts')).toContainText('26.5 kg');
  await enterGrade(page, '16', '16', '8');
  await field(page, 'Total mass').fill('100');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /Urea/,
    /DAP/,
    /MOP/,
  ]);
  await expect(page.getByTestId('reached-k')).toContainText('8%');

  const shown = await page.getByTestId('amounts').innerText();
  const [urea, dap, mop, filler] = shown.match(/^[\d.]+(?=\skg$)/gm).map(Number);
  expect(Math.abs(urea * 0.46 + dap * 0.18 - 16)).toBeLessThan(0.1);
  expect(Math.abs(dap * 0.46 - 16)).toBeLessThan(0.1);
  expect(Math.abs(mop * 0.6 - 8)).toBeLessThan(0.1);
  expect(filler).toBeCloseTo(100 - urea - dap - mop);
});

test('acceptance 6: 0-0-70 from MOP shows the closest mix and the shortfall', async ({
  openApp,
}) => {
  const { page, t } = await openApp({ path: '/npk', language: 'en' });
  await page.getByRole('checkbox', { name: 'Urea' }).click();
  await page.getByRole('checkbox', { name: 'DAP' }).click();
  await enterGrade(page, '50', '50', '8');
  await expect(page.getByText(t('npk.fault.overHundred'))).toBeVisible();
  await enterGrade(page, '0', '0', '70');

  await expect(page.getByText(t('npk.closest'))).toBeVisible();
  await expect(page.getByTestId('amounts')).toContainText(
    /MOP \(0-0-60\).*100\skgFiller0\skg/,
  );
  await expect(page.getByTestId('reached-k')).toContainText('10 points short');
  await expect(
    page.getByText(t('validation.outOfRange', { min: 0, max: 60 })),
  ).toBeVisible();
  await expect(page.getByText(t('npk.fault.overHundred'))).toBeHidden();
  await expect(page.getByRole('button', { name: t('npk.save') })).toBeDisabled();
});

test('an own fertilizer and its price are remembered, and its mix is saved, reopened and deleted', async ({
  openApp,
}) => {
  const { page, t, restart } = await openApp({ path: '/npk', language: 'en' });
  await tap(page, t('npk.addFertilizer'));
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Name').fill('TSP');
  await enterGrade(sheet, '', '46', '');
  await field(sheet, 'Price of a bag').fill('800k');
  await tap(sheet, 'Save');
  await enterGrade(page, '0', '23', '0');
  await field(page, 'Total mass').fill('112,5');
  await expect(page.getByTestId('amounts')).toContainText('900,000');

  await restart();
  await expect(page.getByTestId('amounts')).toContainText(/1 bag of 50 kg.*900,000/);
  await tap(page, t('npk.save'));
  await expect(page.getByText(t('npk.saved'))).toBeVisible();
  await field(page, 'Total mass').fill('5');
  await tap(page, t('npk.myMixes'));
  await page.getByRole('button', { name: 'NPK 0-23-0' }).click();
  await tap(page, t('npk.reopen'));
  await expect(field(page, 'Total mass')).toHaveValue('112,5');

  await tap(page, 'Back');
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText(t('npk.noMixes'))).toBeVisible();
});
