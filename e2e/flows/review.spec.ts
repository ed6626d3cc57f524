import type {Batch, Card} from '../../src/api/generated';
import {createBatch, expect, test} from '../support';
import {openCamera, takePhotos} from '../support/camera';
import {expectText, pressButton} from '../support/page';

test('corrects, prices and saves a stack of cards', async ({
  app,
  api,
  page,
}) => {
  await app.signIn();
  const {batchId, cards} = await createBatch(api, [0.4, 0.94]);
  await page.goto(`/batches/${batchId}`);
  const publishButton = page.getByRole('button', {name: /^Publish selected/});
  await expect(page.getByText('Needs review · 40%')).toBeVisible();
  await expect(publishButton).toBeDisabled();

  await page.getByRole('button', {name: 'Review next'}).click();
  await page.getByRole('button', {name: 'Parallel: Gold'}).click();
  await page.getByRole('textbox', {name: 'Price'}).fill('12');
  await expect(page.getByLabel(/^Shipping, Envelope/)).toBeVisible();
  await page.getByRole('textbox', {name: 'Price'}).fill('45');
  await expect(page.getByLabel(/^Shipping, Ground/)).toBeVisible();
  await page.getByRole('button', {name: 'Save and next'}).click();
  await expect(page.getByText('Card 2 of 2')).toBeVisible();
  await page.getByRole('textbox', {name: 'Price'}).fill('9,5');
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(page.getByText('2 of 2 ready')).toBeVisible();
  await expect(publishButton).toBeEnabled();
  expect(await api.get<Card>(`/cards/${cards[0].id}`)).toMatchObject({
    status: 'ready',
    title: '2023 Apex Chrome Mateo Vargas Gold #27 Near Mint',
    priceCents: 4500,
    shippingMethod: 'ground',
  });
});

test('sends a card saved offline when the connection returns', async ({
  app,
  api,
  page,
}) => {
  await app.signIn();
  const {batchId, cards} = await createBatch(api, [0.94]);
  await page.goto(`/batches/${batchId}`);
  await page.getByRole('button', {name: 'Review next'}).click();
  await app.setOffline(true);
  await page.getByRole('textbox', {name: 'Price'}).fill('7.25');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('1 of 1 ready')).toBeVisible();

  await app.setOffline(false);

  await expect
    .poll(() => api.get<Card>(`/cards/${cards[0].id}`))
    .toMatchObject({status: 'ready', priceCents: 725});
});

test('zooms into a photo on a double tap', async ({app, api, page}) => {
  await app.signIn();
  const {cards} = await createBatch(api, [0.94]);
  await page.goto(`/cards/${cards[0].id}`);
  await page.getByRole('button', {name: 'Flip to the back'}).click();
  await page.getByRole('button', {name: 'Open the back full screen'}).click();
  const photo = page.getByRole('img', {name: 'Back of Mateo Vargas'});
  const getWidth = async () =>
    (await photo.locator('img').boundingBox())?.width;

  // A stalled browser can deliver the two taps too far apart to be one gesture.
  await expect(async () => {
    await photo.dblclick({delay: 40});
    await expect.poll(getWidth, {timeout: 5000}).toBeGreaterThan(1000);
  }).toPass({timeout: 30_000});
});

test('keeps a 300-card batch virtualised and scrolled behind a card', async ({
  app,
  api,
  page,
}) => {
  await app.signIn('volume');
  const {batches} = await api.get<{batches: Batch[]}>('/batches');
  await page.goto(`/batches/${batches[0].id}`);
  const rows = page.getByTestId('review-row');
  await rows.nth(1).hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Asking value')).not.toBeInViewport();

  await page.getByRole('button', {name: 'Review next'}).click();
  await expect(page.getByText('Card 1 of 300')).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Review next'})).toBeVisible();
  await expect(page.getByText('Asking value')).not.toBeInViewport();
});

test('compares the grades of a scanned card without eBay', async ({
  app,
  page,
}) => {
  await app.signIn();
  await openCamera(page);
  await takePhotos(page, 2);
  await pressButton(page, 'Done');
  await pressButton(page, /^Mateo Vargas, Identified/);

  await pressButton(page, 'Grade?');

  await expectText(page, /^PSA 10/);
});
