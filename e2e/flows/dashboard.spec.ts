import {readFile} from 'node:fs/promises';

import type {CardRead, OrdersToShip} from '../../src/api/generated';
import {formatMoney} from '../../src/utils/money';
import {EBAY_URL, expect, test} from '../support';
import {expectText, pressButton} from '../support/page';

test.beforeEach(({app}) => app.signIn('demo'));

test('exports a file whose net values add up to the Dashboard', async ({
  page,
}) => {
  await page.goto('/dashboard');
  await page.getByRole('radio', {name: 'Year'}).click();
  await expect(page.getByText(/^Net profit · \d{4}$/)).toBeVisible();
  const netText = await page.getByTestId('net-total').textContent();

  await page.getByRole('button', {name: 'Export CSV'}).click();
  await expectText(page, 'In the file');
  const downloadPromise = page.waitForEvent('download');
  // Early on January 1, the sales with pending costs belong to the year before.
  await pressButton(page, /^Export (anyway|CSV)$/);

  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  const [header, ...rows] = csv.trimEnd().split('\r\n');
  const netCents = rows
    .map(row => Math.round(Number(row.split(',').pop()) * 100))
    .reduce((sum, cents) => sum + cents, 0);
  expect(header).toBe(
    '\ufeffdate,orderId,title,sale,fees,shipping,promo fee,net',
  );
  expect(formatMoney(netCents)).toBe(netText);
});

test('lists a new order to ship until its label is bought', async ({
  api,
  page,
  request,
}) => {
  const {cards} = await api.get<{cards: CardRead[]}>('/cards?tab=listed');
  const [card] = cards.filter(({format}) => format === 'fixed');
  const syncButton = page.getByRole('button', {name: 'Sync now'});
  await page.goto('/to-ship');
  await expect(page.getByText(/^2 orders/)).toBeVisible();

  await request.post(`${EBAY_URL}/checkout`, {
    form: {listing_id: String(card.listingId)},
  });
  await syncButton.click();
  await expect(page.getByText(/^3 orders/)).toBeVisible();

  const {orders} = await api.get<OrdersToShip>('/sales/to-ship');
  const [{orderId}] = orders.filter(order => order.cards[0].cardId === card.id);
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', {name: `for order ${orderId}`}).click();
  await (await popupPromise).getByRole('button', {name: 'Buy label'}).click();
  await syncButton.click();
  await expect(page.getByText(/^2 orders/)).toBeVisible();
});

test('records postage bought elsewhere', async ({page}) => {
  await page.goto('/to-ship');
  await page
    .getByRole('button', {name: /in the stack/})
    .first()
    .click();

  await page.getByRole('button', {name: /^Postage bought elsewhere/}).click();
  await page.getByRole('textbox', {name: 'Postage'}).fill('1.5');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(
    page.getByRole('button', {name: 'Postage bought elsewhere, $1.50'}),
  ).toBeVisible();
  await expect(page.getByText('Shipping label')).toBeHidden();
});
