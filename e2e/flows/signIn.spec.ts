import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expect, test} from '../support';

async function requestCode(page: Page): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return email;
}

test('signs in with the mailed code and stays signed in after a reload', async ({
  app,
  page,
  api,
}) => {
  await page.goto('/');
  const email = await requestCode(page);

  await page.getByLabel('Six-digit code').fill(await api.getSignInCode(email));

  await expect(page.getByRole('tab', {name: 'Inventory'})).toBeVisible();
  // redux-persist writes the session in a timer that follows the render.
  await expect.poll(() => app.hasStoredSession()).toBe(true);
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Inventory'})).toBeVisible();
});

test('says "Try again later" after five wrong codes', async ({page, api}) => {
  await page.goto('/');
  const code = await api.getSignInCode(await requestCode(page));
  const codeInput = page.getByLabel('Six-digit code');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await codeInput.fill(code === '000000' ? '111111' : '000000');
    await expect(codeInput).toHaveValue('');
  }

  await codeInput.fill(code);

  await expect(page.getByText('Try again later')).toBeVisible();
});
