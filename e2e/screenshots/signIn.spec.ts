import {expect, test} from '../support';

test('sign-in', async ({app, page}) => {
  const emailInput = page.getByRole('textbox', {name: 'Email'});
  const sendButton = page.getByRole('button', {name: 'Email me a code'});
  await page.goto('/');
  await expect(sendButton).toBeVisible();
  await app.capture('sign-in-default');

  await app.setFontScale(2);
  await app.capture('sign-in-large-text');
  await app.setFontScale(1);

  await emailInput.fill('harbor.cards');
  await sendButton.click();
  await app.capture('sign-in-error');

  await emailInput.fill('harbor.cards@example.com');
  await app.setOffline(true);
  await sendButton.click();
  await app.capture('sign-in-offline');
  await app.setOffline(false);

  await sendButton.click();
  const codeInput = page.getByLabel('Six-digit code');
  await codeInput.fill('482');
  await app.capture('sign-in-code-default');

  await codeInput.fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.capture('sign-in-code-error');

  await app.failRequests('POST /auth/verify', {
    status: 429,
    code: 'rate_limited',
    message: 'Try again later',
  });
  await codeInput.fill('482914');
  await expect(page.getByText('Try again later')).toBeVisible();
  await app.capture('sign-in-code-locked');
});
