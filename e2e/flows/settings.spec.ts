import type {MarketplaceConnection, User} from '../../src/api/generated';
import {EBAY_URL, expect, test} from '../support';
import {answerConsent} from '../support/consent';

test('connects eBay after declining once, and returns to Settings', async ({
  api,
  app,
  page,
}) => {
  await app.signIn('empty');
  await page.goto('/settings');
  await page.getByRole('button', {name: 'Connect eBay'}).click();
  await answerConsent(page, 'Decline');
  await expect(page.getByText('You didn’t allow access')).toBeVisible();

  const username = await answerConsent(page, 'Agree and continue');
  await page.getByRole('textbox', {name: 'ZIP code'}).fill('10001');
  await page.getByRole('button', {name: 'Save ZIP code'}).click();

  await expect(page.getByText(`eBay · ${username}`)).toBeVisible();
  await expect(page.getByText('Connected', {exact: true})).toBeVisible();
  const {policies} = await api.get<MarketplaceConnection>(
    '/marketplace/connection',
  );
  expect(policies).toHaveLength(4);
});

test('saves a charge typed with a decimal comma', async ({api, app, page}) => {
  await app.signIn('empty');
  await page.goto('/settings');

  await page.getByRole('button', {name: /^Ground charge/}).click();
  await page.getByRole('textbox', {name: 'Buyer pays'}).fill('8,5');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(
    page.getByRole('button', {name: 'Ground charge, $8.50', exact: true}),
  ).toBeVisible();
  expect((await api.get<User>('/me')).groundChargeCents).toBe(850);
});

test('ends the live listings, then deletes the account', async ({
  api,
  app,
  page,
  request,
}) => {
  const {userId} = await app.signIn('demo');
  const {cards} = await api.get<{cards: {listingId: string}[]}>(
    '/cards?tab=listed',
  );
  const readStorefront = async () => (await request.get(EBAY_URL)).text();
  expect(await readStorefront()).toContain(cards[0].listingId);
  await page.goto('/settings');

  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByRole('switch', {name: /^End my \d+/})).toBeChecked();
  await page.getByRole('button', {name: 'Delete account'}).last().click();
  await page.getByRole('button', {name: 'Delete forever'}).click();

  await expect(page.getByText('Email me a code')).toBeVisible({
    timeout: 60_000,
  });
  const storefront = await readStorefront();
  expect(cards.filter(card => storefront.includes(card.listingId))).toEqual([]);
  await expect(api.get('/me')).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate<string>('Object.keys(localStorage).join()'))
    .not.toContain(`/${userId}/`);
});
