import type {Page} from '@playwright/test';

import type {Card} from '../../src/api/types';
import {expect, getSamplePhotoPath, test} from '../support';
import type {ApiClient} from '../support/api';
import {choosePhotos, openCamera, takePhotos} from '../support/camera';

async function listCards(api: ApiClient): Promise<Card[]> {
  return (await api.get<{cards: Card[]}>('/cards?sort=scan_order')).cards;
}

async function expectIdentifiedCards(api: ApiClient, cardCount: number) {
  await expect
    .poll(async () => (await listCards(api)).map(card => card.status), {
      timeout: 30_000,
    })
    .toEqual(Array(cardCount).fill('identified'));
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

test.beforeEach(({app}) => app.signIn('empty'));

test('six shots become three identified cards in Batch Review', async ({
  api,
  page,
}) => {
  await openCamera(page);

  await takePhotos(page, 6);
  await getButton(page, 'Done').click();

  await expect(page).toHaveURL(/\/batches\//);
  await expectIdentifiedCards(api, 3);
  await expect(page.getByText(/Identified · 94%/)).toHaveCount(3);
});

test('cards scanned offline are identified when the connection returns', async ({
  api,
  app,
  page,
}) => {
  await openCamera(page);
  await app.setOffline(true);
  await takePhotos(page, 4);
  await getButton(page, 'Close camera').click();
  await expect(page.getByText('2 cards waiting to send')).toBeVisible();

  await app.setOffline(false);

  await expectIdentifiedCards(api, 2);
  await expect(page.getByText(/waiting to send|Sending/)).toHaveCount(0);
});

test('a draft batch resumes at the back of its last card after a relaunch', async ({
  api,
  page,
}) => {
  await openCamera(page);
  await takePhotos(page, 3);
  await expect(getButton(page, /needs its back/)).toBeVisible();

  await page.goto('/scan');
  await getButton(page, /Resume scanning/).click();

  await expect(page.getByLabel('Next photo: back')).toBeVisible();
  await takePhotos(page, 1);
  await expectIdentifiedCards(api, 2);
});

test('a picked file that is not a photo is refused and can be retaken', async ({
  api,
  page,
}, testInfo) => {
  await openCamera(page);
  await choosePhotos(page, [getSamplePhotoPath(0, 'front'), testInfo.file]);
  await getButton(page, 'Add 1 card').click();
  await getButton(page, 'Close camera').click();

  await getButton(page, 'Retake back').click();
  await takePhotos(page, 1);

  await expectIdentifiedCards(api, 1);
  await expect(page.getByText('Needs attention')).toHaveCount(0);
});

test('a tap on the preview reaches the camera', async ({page}) => {
  await openCamera(page);
  const preview = page.getByTestId('viewfinder').locator('img');
  const firstFrameUrl = await preview.getAttribute('src');

  await page.touchscreen.tap(195, 380);

  // The stand-in answers a focus request by showing its next photo.
  await expect(preview).not.toHaveAttribute('src', firstFrameUrl!);
});
