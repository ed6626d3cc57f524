import {test} from '../support';
import {expectText, pressButton} from '../support/page';

test('settings of a new account', async ({app, page}) => {
  await app.signIn('empty');
  const release = await app.holdRequests(/GET \/(me|marketplace)/);
  await page.goto('/settings');
  await expectText(page, 'Appearance');
  await app.capture('settings-loading');

  const stopFailing = await app.failRequests(/GET \/(me|marketplace)/);
  await page.reload();
  await expectText(page, 'Couldn’t load your settings');
  await app.capture('settings-error');

  await stopFailing();
  await release();
  await page.reload();
  await expectText(page, 'Not connected');
  await app.capture('settings-disconnected');

  await pressButton(page, 'Policy IDs');
  await expectText(page, 'Policies come with eBay');
  await app.capture('policies-empty');

  await page.goto('/stored-data');
  await expectText(page, 'Never stored');
  await app.capture('stored-data-default');
});

test('settings of a seller', async ({app, page}) => {
  await app.signIn('demo');
  await page.goto('/settings');
  await expectText(page, /Below typical postage/);
  await app.capture('settings-connected');

  await pressButton(page, 'Disconnect eBay');
  await app.capture('settings-disconnect');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Ground charge/);
  await app.capture('settings-low-charge');
  await pressButton(page, 'Close');

  await pressButton(page, /^Envelope under/);
  await page.getByRole('textbox', {name: 'Card price'}).fill('25');
  await pressButton(page, 'Save');
  await app.capture('settings-invalid');
  await pressButton(page, 'Close');

  await pressButton(page, /^Time zone/);
  await app.capture('settings-time-zone');
  await pressButton(page, 'Close');

  await app.setOffline(true);
  await app.capture('settings-offline', () =>
    page.getByText('Delete account').scrollIntoViewIfNeeded(),
  );
  await app.setOffline(false);

  await page.goto('/settings');
  await expectText(page, 'Connected');
  await app.setFontScale(2);
  await app.capture('settings-large-text');

  await page.goto('/policies');
  await expectText(page, /^ID \d+/);
  await app.capture('policies-default');
  await pressButton(page, 'Change policy: Ground shipping');
  await expectText(page, /It offers envelope shipping/);
  await app.capture('policies-choose');

  await page.goto('/delete-account');
  await expectText(page, /End my \d+ live listings first/);
  await app.capture('delete-account-default');
  await pressButton(page, 'Delete account');
  await app.capture('delete-account-confirm');

  const stopFailing = await app.failRequests('POST /listings/end-all');
  await pressButton(page, 'Delete forever');
  await expectText(page, 'Your account wasn’t deleted');
  await app.capture('delete-account-error');
  await stopFailing();

  await app.stubRequests('GET /listings/progress', {
    totalCount: 60,
    pendingCount: 46,
    succeededCount: 14,
    failedCount: 0,
    items: [],
  });
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete forever');
  await expectText(page, 'Ending listings: 14 of 60');
  await app.capture('delete-account-ending');

  await app.failRequests('POST /sales/sync', {status: 401, code: 'reauth'});
  await page.goto('/settings');
  await expectText(page, 'Reconnect eBay');
  await app.capture('settings-reconnect-prompt');
});
