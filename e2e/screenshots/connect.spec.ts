import {expect, test} from '../support';
import {answerConsent} from '../support/consent';

const CONNECTION_ROUTE = 'GET /marketplace/connection';

// States that the fake eBay's consent page cannot produce.
const STUBBED_STATES = [
  {
    state: 'not_configured',
    username: null,
    message:
      'Publishing to eBay isn’t set up on this Flipstack server yet. You can still scan and price your cards.',
  },
  {
    state: 'needs_reconnect',
    message:
      'eBay signed Flipstack out. Reconnect to keep publishing and tracking sales.',
  },
  {
    state: 'registration_incomplete',
    message:
      'This eBay account can’t sell yet. Finish seller registration on eBay, including your identity and payout details, then check again.',
  },
  {
    state: 'opt_in_pending',
    message:
      'eBay is turning on business policies for your account, which can take up to a day. Flipstack will finish setting up by itself.',
  },
  {
    state: 'setting_up',
    message: 'Setting up your shipping, payment and return policies on eBay.',
  },
  {
    state: 'setup_failed',
    message: 'eBay couldn’t finish setting up your account.',
    detail:
      'The ground policy you chose is no longer on your eBay account. Choose another.',
  },
  {
    state: 'envelope_refused',
    canPublish: true,
    message:
      'eBay didn’t allow envelope shipping on this account. Ship by ground, or choose one of your own shipping policies.',
    detail: 'This shipping service isn’t available for your account.',
  },
];

test.beforeEach(({app}) => app.signIn('empty'));

test('connect from consent to ready', async ({app, page}) => {
  await page.goto('/connect');
  await expect(page.getByText('Policies made for you')).toBeVisible();
  await app.capture('connect-disconnected');
  await app.setFontScale(2);
  await app.capture('connect-large-text');
  await app.setFontScale(1);
  await app.setOffline(true);
  await app.capture('connect-offline');
  await app.setOffline(false);

  await answerConsent(page, 'Decline');
  await expect(page.getByText('You didn’t allow access')).toBeVisible();
  await app.capture('connect-declined');

  const release = await app.holdRequests('POST /marketplace/connection');
  await answerConsent(page, 'Agree and continue');
  await expect(page.getByText('Connecting your account')).toBeVisible();
  await app.capture('connect-exchanging');
  await release();

  await page.getByRole('button', {name: 'Save ZIP code'}).click();
  await app.capture('connect-postal-code');
  await page.getByRole('textbox', {name: 'ZIP code'}).fill('10001');
  await page.getByRole('button', {name: 'Save ZIP code'}).click();
  await expect(page.getByText(/^Connected to eBay as/)).toBeVisible();
  await page.goto('/connect');
  await expect(page.getByText('eBay is connected')).toBeVisible();
  await app.capture('connect-ready');
});

test('connect setup states', async ({app, page}) => {
  for (const connection of STUBBED_STATES) {
    await app.stubRequests(CONNECTION_ROUTE, {
      canPublish: false,
      username: 'harbor_cards',
      detail: null,
      policies: [],
      ...connection,
    });
    await page.goto('/connect');
    await expect(page.getByText(connection.message)).toBeVisible();
    await app.capture(`connect-${connection.state.replace(/_/g, '-')}`);
  }
  await page.goto('/settings');
  await expect(page.getByText('Finish setup')).toBeVisible();
  await app.capture('settings-unfinished-setup');
});

test('connect loading and error', async ({app, page}) => {
  await app.holdRequests(CONNECTION_ROUTE);
  await page.goto('/connect');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await app.capture('connect-loading');

  await app.failRequests(CONNECTION_ROUTE);
  await page.reload();
  await expect(page.getByText('Couldn’t load your connection')).toBeVisible();
  await app.capture('connect-error');
});
