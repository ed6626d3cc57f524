import type {Card} from '../../src/api/types';
import {createBatch, expect, test} from '../support';
import {openCamera, takePhotos} from '../support/camera';
import {
  findCard,
  getButton,
  getInventoryRow,
  openInventoryTab,
  swipeLeft,
} from '../support/inventory';

test('deletes a draft with a swipe, and Undo restores it', async ({
  api,
  app,
  page,
}) => {
  await app.signIn();
  await createBatch(api, [0.94]);
  await page.goto('/inventory');
  const row = getInventoryRow(page, 'Mateo Vargas');
  await expect(row).toBeVisible();

  await swipeLeft(page, row);
  await row.getByText('Delete').tap();
  await expect(row).toHaveCount(0);
  await getButton(page, 'Undo').click();

  await expect(row).toBeVisible();
});

test('shows cards scanned offline under Draft', async ({app, page}) => {
  await app.signIn();
  await openCamera(page);
  await app.setOffline(true);
  await takePhotos(page, 4);
  await getButton(page, 'Close camera').click();

  await openInventoryTab(page, 'Inventory');

  await expect(
    page.getByTestId('inventory-row').filter({hasText: 'Queued'}),
  ).toHaveCount(2);
});

test('marks down the listings older than 30 days', async ({api, app, page}) => {
  await app.signIn('demo');
  const {id, priceCents} = await findCard(api, 'listed', 'Ruben Castellan');
  await page.goto('/inventory?tab=listed');

  await getButton(page, 'Mark down').click();
  await getButton(page, 'Update 2 listings').click();

  await expect(page.getByText('2 listings updated')).toBeVisible();
  expect((await api.get<Card>(`/cards/${id}`)).priceCents).toBe(
    Math.round((priceCents ?? 0) * 0.9),
  );
});

test('replaces the tab bar with the selection’s actions', async ({
  api,
  app,
  page,
}) => {
  await app.signIn();
  await createBatch(api, [0.94]);
  await page.goto('/inventory');
  const dashboardTab = page.getByRole('tab', {name: 'Dashboard'});

  await getButton(page, 'Select cards').click();
  await expect(dashboardTab).toBeHidden();
  await getButton(page, 'Stop selecting').click();

  await expect(dashboardTab).toBeVisible();
});

test('pages through 300 cards and keeps each tab’s scroll position', async ({
  app,
  page,
}) => {
  await app.signIn('volume');
  await page.goto('/inventory?tab=ready');
  const list = page.getByTestId('inventory-list');
  const rows = page.getByTestId('inventory-row');
  const getOffset = () =>
    list.evaluate(element => Math.round(Reflect.get(element, 'scrollTop')));
  await rows.first().hover();
  // The first page of 100 rows is about 10,000 points long.
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 4000);
        return getOffset();
      },
      {timeout: 60_000},
    )
    .toBeGreaterThan(12_000);
  expect(await rows.count()).toBeLessThan(60);

  await openInventoryTab(page, 'Draft');
  await expect.poll(getOffset).toBe(0);
  await openInventoryTab(page, 'Ready');

  await expect.poll(getOffset).toBeGreaterThan(12_000);
});
