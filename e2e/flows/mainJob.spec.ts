import {randomUUID} from 'node:crypto';
import {expect, test} from '../support';
import {takePhotos} from '../support/camera';
import {answerConsent} from '../support/consent';
import {getButton, getInventoryRow} from '../support/inventory';

const TITLE = '2023 Apex Chrome Mateo Vargas Silver #27 Near Mint';

test('takes a card from a new account’s camera to a live listing', async ({
  api,
  page,
}) => {
  await test.step('sign in with the mailed code', async () => {
    const email = `${randomUUID()}@example.com`;
    await page.goto('/');
    await page.getByRole('textbox', {name: 'Email'}).fill(email);
    await getButton(page, 'Email me a code').click();
    const codeInput = page.getByLabel('Six-digit code');
    await expect(codeInput).toBeVisible();
    await codeInput.fill(await api.getSignInCode(email));
  });

  await test.step('scan the front and the back', async () => {
    await getButton(page, 'Start scanning').click();
    await takePhotos(page, 2);
    await getButton(page, 'Done').click();
    await expect(page.getByText('Identified · 94%')).toBeVisible();
  });

  await test.step('review the comps and set a price', async () => {
    await getButton(page, 'Review next').click();
    await expect(getButton(page, /^Sold comps, \d+ sales/)).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(TITLE);
    const priceInput = page.getByRole('textbox', {name: 'Price'});
    await expect(priceInput).toHaveValue(/^\d+\.\d\d$/);
    await priceInput.fill('17.25');
    await getButton(page, 'Save').click();
    await getButton(page, 'Publish selected (1)').click();
  });

  await test.step('connect eBay and return', async () => {
    await getButton(page, 'Connect eBay to publish').click();
    const username = await answerConsent(page, 'Agree and continue');
    await page.getByRole('textbox', {name: 'ZIP code'}).fill('10001');
    await getButton(page, 'Save ZIP code').click();
    await expect(
      page.getByText(`on your eBay account ${username}`),
    ).toBeVisible();
  });

  await test.step('publish', async () => {
    await expect(
      page.getByRole('heading', {name: '1 card · $17.25'}),
    ).toBeVisible();
    await getButton(page, 'Publish 1 listing').click();
    await expect(page.getByText('1 listing is live')).toBeVisible();
  });

  await test.step('find the card under Listed', async () => {
    await getButton(page, 'View in Inventory').click();
    await expect(
      page.getByRole('tab', {name: 'Listed 1', selected: true}),
    ).toBeVisible();
    const row = getInventoryRow(page, 'Mateo Vargas');
    await expect(row).toContainText('$17.25');
    await row.click();
  });

  await test.step('see the listing on the storefront', async () => {
    const popupPromise = page.waitForEvent('popup');
    await getButton(page, 'View on eBay').click();
    const storefront = await popupPromise;
    await expect(storefront.getByRole('heading', {name: TITLE})).toBeVisible();
    await expect(storefront.getByText('$17.25')).toBeVisible();
    await expect(storefront.getByRole('row', {name: /^Shipping/})).toHaveText(
      /\$1\.25 .*Envelope/,
    );
    for (const name of ['Photo 1', 'Photo 2']) {
      const photo = storefront.getByRole('img', {name});
      await expect
        .poll(() => photo.evaluate(image => Reflect.get(image, 'naturalWidth')))
        .toBeGreaterThan(0);
    }
  });
});
