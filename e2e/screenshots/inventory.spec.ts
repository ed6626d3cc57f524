import {expect, test} from '../support';
import {openCamera, takePhotos} from '../support/camera';
import {
  findCard,
  getButton,
  getInventoryRow,
  listCards,
  openInventoryTab,
  swipeLeft,
} from '../support/inventory';

test.describe.configure({timeout: 300_000});

test('inventory tabs', async ({app, page}) => {
  await app.signIn('demo');
  await page.goto('/inventory?tab=listed');
  await expect(page.getByText(/above recent sales/)).toBeVisible();
  await app.capture('inventory-listed');
  await swipeLeft(page, getInventoryRow(page, 'Jalen Okafor'));
  await app.capture('inventory-swipe');

  for (const [label, text] of [
    ['Draft', 'Needs review'],
    ['Ready', 'Not published'],
    ['Sold', 'to ship'],
    ['Ended', '1 ended listing'],
  ]) {
    await openInventoryTab(page, label);
    await expect(
      page.getByText(text).filter({visible: true}).first(),
    ).toBeVisible();
    await app.capture(`inventory-${label.toLowerCase()}`);
  }

  await page.getByRole('searchbox').fill('vargas');
  await expect(page.getByText('No matches in Ended')).toBeVisible();
  await app.capture('inventory-no-results');
  await getButton(page, 'Clear search').click();
  await openInventoryTab(page, 'Listed');
  await expect(getInventoryRow(page, 'Jalen Okafor')).toBeVisible();
  await app.setFontScale(2);
  await app.capture('inventory-large-text');
});

test('inventory actions', async ({app, page}) => {
  await app.signIn('demo');
  await page.goto('/inventory?tab=listed');
  await getButton(page, /^Sort/).click();
  await app.capture('inventory-sort');
  await page.getByRole('radio', {name: 'Price: high to low'}).click();

  await getButton(page, 'Mark down').click();
  await expect(page.getByText('Asking afterwards')).toBeVisible();
  await app.capture('inventory-markdown');
  await getButton(page, 'Update 2 listings').click();
  await expect(page.getByText('2 listings updated')).toBeVisible();
  await app.capture('inventory-results');
  await getButton(page, 'Dismiss results').click();

  await getButton(page, 'Select cards').click();
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', {name: /^Tomas/}).click();
  await app.capture('inventory-selecting');
  await getButton(page, 'Change price').click();
  await page.getByRole('radio', {name: 'Match sales'}).click();
  await app.capture('inventory-reprice');
  await getButton(page, 'Close').click();
  await getButton(page, 'End selected listings').click();
  await app.capture('inventory-end-dialog');
});

test('inventory without cards', async ({app, page}) => {
  await app.signIn();
  const releaseRequests = await app.holdRequests('GET /cards');
  await page.goto('/inventory');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await app.capture('inventory-loading');
  await releaseRequests();
  await expect(page.getByText('No cards yet')).toBeVisible();
  await app.capture('inventory-empty');

  const restoreRequests = await app.failRequests('GET /cards?');
  await openInventoryTab(page, 'Listed');
  await expect(page.getByText('Couldn’t load your cards')).toBeVisible();
  await app.capture('inventory-error');
  await restoreRequests();

  await openCamera(page);
  await app.setOffline(true);
  await takePhotos(page, 4);
  await getButton(page, 'Close camera').click();
  await openInventoryTab(page, 'Inventory');
  await expect(getInventoryRow(page, 'Queued')).toBeVisible();
  await app.capture('inventory-offline');
});

test('listing detail', async ({api, app, page}) => {
  await app.signIn('demo');
  const openListing = async (cardId: string, text: string | RegExp) => {
    await page.goto(`/listings/${cardId}`);
    await expect(page.getByText(text).first()).toBeVisible();
    await expect(page.getByText(/^(Envelope|Ground) · /)).toBeVisible();
  };
  const [soldCard] = await listCards(api, 'sold');
  const [endedCard] = await listCards(api, 'ended');
  const auction = await findCard(api, 'listed', 'Jalen Okafor');
  const flaggedCard = await findCard(api, 'listed', 'Marcus Dellacroix');

  await openListing(soldCard.id, /sold for/);
  await app.capture('listing-sold');
  await openListing(endedCard.id, 'Relist');
  await app.capture('listing-ended');
  await openListing(auction.id, /days left/);
  await app.capture('listing-auction');
  await openListing(flaggedCard.id, /^Reprice to/);
  await app.capture('listing-flagged');
  await app.capture('listing-actions', () =>
    getButton(page, 'Delete card').scrollIntoViewIfNeeded(),
  );

  await getButton(page, /^Promote, /).click();
  await app.capture('listing-promote');
  await getButton(page, 'Close').click();

  await getButton(page, 'Change title or price').click();
  await page.getByRole('textbox', {name: 'Price'}).fill('12345.67');
  await app.failRequests(/^PATCH .*\/listing$/, {
    status: 422,
    code: 'refused',
    message: 'eBay doesn’t allow changes while a buyer’s offer is open.',
  });
  await app.capture('listing-edit');
  await getButton(page, 'Update on eBay').click();
  await expect(page.getByText(/offer is open/)).toBeVisible();
  await app.capture('listing-edit-error');

  await openListing(flaggedCard.id, /^Reprice to/);
  await app.setOffline(true);
  await app.capture('listing-offline');
  await app.setOffline(false);
  await app.setFontScale(2);
  await app.capture('listing-large-text', () =>
    getButton(page, /^Reprice to/).scrollIntoViewIfNeeded(),
  );
  await api.send('DELETE', '/marketplace/connection');
  await openListing(auction.id, /isn’t connected/);
  await app.capture('listing-disconnected');
});
