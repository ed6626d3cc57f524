import type {MarketplaceConnection} from '../../src/api/generated';
import type {Card} from '../../src/api/types';
import {expect, test} from '../support';
import {findCard, getButton, listCards} from '../support/inventory';

test.beforeEach(({app}) => app.signIn('demo'));

test('publishes two cards after fixing a blocker', async ({api, page}) => {
  const cards = (await listCards(api, 'ready'))
    .filter(card => card.status === 'ready')
    .slice(0, 2);
  await api.patch(`/cards/${cards[0].id}`, {sport: null});
  await page.goto(`/publish/${cards.map(card => card.id).join(',')}`);
  await expect(page.getByText('1 card will be left out.')).toBeVisible();

  await getButton(page, /^Choose sport/).click();
  await page.getByRole('radio', {name: 'Baseball'}).click();
  await getButton(page, 'Publish 2 listings').click();

  await expect(page.getByText('2 listings are live')).toBeVisible();
  for (const {id} of cards) {
    expect(await api.get<Card>(`/cards/${id}`)).toMatchObject({
      status: 'listed',
      listingId: expect.stringMatching(/^\d+$/),
    });
  }
  const {policies} = await api.get<MarketplaceConnection>(
    '/marketplace/connection',
  );
  expect(policies).toHaveLength(4);
});

test('promotes a live listing', async ({api, page}) => {
  const {id} = await findCard(api, 'listed', 'Marcus Dellacroix');
  await page.goto(`/listings/${id}`);

  await getButton(page, /^Promote, /).click();
  await getButton(page, 'Increase ad rate').click();
  await getButton(page, 'Promote at 5%').click();

  await expect(page.getByText('Promoted at 5%.')).toBeVisible();
  await expect(page.getByText('5% ad rate')).toBeVisible();
  await expect(getButton(page, /^Promote, /)).toHaveCount(0);
});

test('reprices, revises, ends and relists a listing', async ({api, page}) => {
  const {id} = await findCard(api, 'listed', 'Marcus Dellacroix');
  const getCard = () => api.get<Card>(`/cards/${id}`);
  await page.goto(`/listings/${id}`);

  await getButton(page, /^Reprice to/).click();
  await expect(page.getByText(/above recent sales/)).toHaveCount(0);

  await getButton(page, 'Change title or price').click();
  await page.getByRole('textbox', {name: 'Price'}).fill('45');
  await expect(page.getByText(/^Shipping changes to Ground/)).toBeVisible();
  await getButton(page, 'Update on eBay').click();
  await expect(page.getByText('Ground · $4.99')).toBeVisible();
  const firstListing = await getCard();

  await getButton(page, 'End listing').click();
  await page.getByRole('alertdialog').getByText('End listing').click();
  await getButton(page, 'Relist').click();
  await getButton(page, 'Publish 1 listing').click();

  await expect(page.getByText('1 listing is live')).toBeVisible();
  const secondListing = await getCard();
  expect(secondListing).toMatchObject({status: 'listed', priceCents: 4500});
  expect(secondListing.listingId).not.toBe(firstListing.listingId);
});
