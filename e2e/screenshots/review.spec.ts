import {randomUUID} from 'node:crypto';
import type {Batch} from '../../src/api/generated';
import {expect, test} from '../support';
import {expectText, pressButton} from '../support/page';
import {EXTREME_CARD_CHANGES, getDemoDrafts, scrollToText} from './reviewData';

test('batch review with cards', async ({app, api, page}) => {
  await app.signIn('demo');
  const {batchId, cards} = await getDemoDrafts(api);
  await page.goto(`/batches/${batchId}`);
  await expect(page.getByText('Asking value')).toBeVisible();
  await app.capture('batch-review-default');

  await pressButton(page, /^Sort/);
  await page.getByRole('radio', {name: 'Needs attention'}).click();
  await app.setOffline(true);
  await app.capture('batch-review-offline');
  await app.setOffline(false);

  await app.setFontScale(2);
  await app.capture(
    'batch-review-large-text',
    scrollToText(page, 'Needs attention'),
  );
  await app.setFontScale(1);

  await pressButton(page, 'Edit many');
  await pressButton(page, 'Select all');
  await app.capture('batch-review-editing', scrollToText(page, 'Asking value'));

  await pressButton(page, 'Details');
  await page.getByRole('tab', {name: 'Change sport'}).click();
  await page.getByRole('radio', {name: 'Baseball'}).click();
  await app.capture('batch-review-bulk-edit');
  await pressButton(page, /^Apply to/);
  await app.capture('batch-review-undo');

  await pressButton(page, 'Done');
  await app.failRequests('PATCH /cards', {
    status: 422,
    code: 'invalid_fields',
    message: 'Enter a year from 1900 to this year.',
  });
  await page
    .getByRole('button', {name: /^Approve/})
    .first()
    .click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await app.capture('batch-review-rejected');
  await pressButton(page, 'Discard');

  await api.patch(`/cards/${cards[0].id}`, EXTREME_CARD_CHANGES);
  await api.patch(`/cards/${cards[2].id}`, {
    gradingCompany: 'SGC',
    gradeValue: 8,
  });
  await api.put(`/cards/${randomUUID()}`, {batchId, scanIndex: cards.length});
  await page.reload();
  await expect(page.getByText('Price the rest')).toBeVisible();
  await app.capture('batch-review-extremes');
});

test('batch review of a published batch', async ({app, api, page}) => {
  await app.signIn('demo');
  const {batches} = await api.get<{batches: Batch[]}>('/batches');
  const batch = batches.find(
    ({unreviewedCount, readyCount}) => unreviewedCount + readyCount === 0,
  );
  await page.goto(`/batches/${batch?.id}`);
  await expect(page.getByText('All published')).toBeVisible();
  await app.capture('batch-review-published');

  await page.goto('/scan');
  await expect(page.getByText('Earlier batches')).toBeVisible();
  await app.capture('scan-seller');
});

test('batch review of 300 cards', async ({app, api, page}) => {
  await app.signIn('volume');
  const {batches} = await api.get<{batches: Batch[]}>('/batches');
  await page.goto(`/batches/${batches[0].id}`);
  await expect(page.getByText(/of 300 ready/)).toBeVisible();
  await app.capture('batch-review-volume');

  await pressButton(page, 'Review next');
  await expectText(page, /^Card \d+ of 300/);
  await app.capture('card-detail-volume');
});

test('batch review without cards', async ({app, page}) => {
  await app.signIn();
  const releaseRequests = await app.holdRequests('GET /cards?');
  await page.goto(`/batches/${randomUUID()}`);
  await app.capture('batch-review-loading');

  await releaseRequests();
  await expect(page.getByText('No cards in this batch')).toBeVisible();
  await app.capture('batch-review-empty');

  await app.failRequests('GET /cards?');
  await page.goto(`/batches/${randomUUID()}`);
  await expect(page.getByText('Couldn’t load this batch')).toBeVisible();
  await app.capture('batch-review-error');
});
