import type {Page} from '@playwright/test';

import {createBatch, expect, getSamplePhotoPath, test} from '../support';
import {expectText} from '../support/page';
import {
  choosePhotos,
  openCamera,
  setStandInSettings,
  takePhotos,
} from '../support/camera';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

test.beforeEach(({app}) => app.signIn('empty'));

test('scan loading, error and first use', async ({app, page}) => {
  const releaseRequests = await app.holdRequests('GET /batches');
  await page.goto('/scan');
  await expectText(page, 'Start scanning');
  await app.capture('scan-loading');

  const stopFailing = await app.failRequests('GET /batches');
  await page.reload();
  await expectText(page, 'Couldn’t load your batches');
  await app.capture('scan-error');

  await stopFailing();
  await releaseRequests();
  await page.reload();
  await expectText(page, 'Scan a whole stack in one go');
  await app.capture('scan-empty');
});

test('scan batches', async ({api, app, page}) => {
  const {batchId} = await createBatch(api, [0.94, 0.4, 0.9]);
  await api.put(`/batches/${batchId}`, {storageLabel: 'Box 3'});
  await createBatch(api, [0.94, 0.9]);
  await openCamera(page);
  await takePhotos(page, 4);
  await getButton(page, 'Close camera').click();
  await expectText(page, 'Resume scanning');
  await expect(page.getByText(/^Sending/)).toHaveCount(0);
  await app.capture('scan-batches');

  await getButton(page, 'Storage label for Box 3').click();
  await expectText(page, 'Where are these cards?');
  await app.capture('scan-label');
  await getButton(page, 'Save label').click();

  await app.setFontScale(2);
  await app.capture('scan-large-text');
});

test('scan unsent work', async ({app, page}, testInfo) => {
  await openCamera(page);
  await choosePhotos(page, [getSamplePhotoPath(3, 'front'), testInfo.file]);
  await getButton(page, 'Add 1 card').click();
  await expect(getButton(page, /not sent/)).toBeVisible();
  await app.setOffline(true);
  await takePhotos(page, 4);
  await expect(getButton(page, /waiting to upload/)).toHaveCount(2);
  await app.capture('camera-offline');

  await getButton(page, 'Close camera').click();
  await expectText(page, '2 cards waiting to send');
  await app.capture('scan-offline');
});

test('camera session', async ({app, page}) => {
  await openCamera(page);
  await expectText(page, '0 cards');
  await app.capture('camera-empty');

  await takePhotos(page, 16);
  await expect(getButton(page, /identifying/)).toHaveCount(0, {
    timeout: 30_000,
  });
  await app.capture('camera-front');

  await takePhotos(page, 1);
  await app.setFontScale(2);
  await app.capture('camera-large-text');
  await app.setFontScale(1);
  await app.capture('camera-back');

  await getButton(page, 'Done').click();
  await expectText(page, 'The last card has no back');
  await app.capture('camera-unpaired');
  await getButton(page, 'Add the back').click();

  await getButton(page, /, (\$|identified)/)
    .last()
    .click();
  await expectText(page, 'Swap front and back');
  await app.capture('camera-card');

  await getButton(page, 'Retake front').click();
  await expectText(page, /^Retake · /);
  await app.capture('camera-retake');
});

test('camera pairing', async ({app, page}) => {
  const paths = [0, 1, 2].flatMap(index =>
    ['front', 'back'].map(side => getSamplePhotoPath(index, side)),
  );
  await openCamera(page);
  await choosePhotos(page, paths.slice(0, 5));
  await expectText(page, 'Check the pairs');
  await app.capture('camera-pairing');

  await getButton(page, 'Card 1 back').click();
  await app.capture('camera-pairing-selected');
});

test('camera storage full', async ({app, page}) => {
  await setStandInSettings(page, {isStorageFull: true});
  await openCamera(page);
  await takePhotos(page, 1);
  await expectText(page, 'Your phone is out of storage');
  await app.capture('camera-storage-full');
});

test('scan denied', async ({app, page}) => {
  await setStandInSettings(page, {cameraPermission: 'denied'});
  await page.goto('/scan');
  await expectText(page, 'Scan a whole stack in one go');
  await app.capture('scan-denied');
});

const UNAVAILABLE_STATES = [
  ['denied', {cameraPermission: 'denied'}, 'Choose photos'],
  [
    'not-asked',
    {cameraPermission: 'undetermined', permissionAnswer: 'undetermined'},
    'Allow camera',
  ],
  ['no-device', {hasCamera: false}, 'No camera found'],
  ['failed', {isCameraFailing: true}, 'The camera stopped'],
] as const;

for (const [state, settings, expectedText] of UNAVAILABLE_STATES) {
  test(`camera ${state}`, async ({app, page}) => {
    await setStandInSettings(page, settings);
    await openCamera(page);
    await expectText(page, expectedText);
    await app.capture(`camera-${state}`);
  });
}
