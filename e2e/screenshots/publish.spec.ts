import type {Page} from '@playwright/test';
import type {ProgressItem, PublishProgress} from '../../src/api/generated';
import type {PublishPreview} from '../../src/api/listingQueries';
import type {Card} from '../../src/api/types';
import {createBatch, expect, test} from '../support';
import {getButton, listCards} from '../support/inventory';

const LONG_TITLE =
  '2023 Apex Chrome Sapphire Edition Maximiliano Featherstonehaugh Superfractor #27';

test.describe.configure({timeout: 300_000});

async function openPublishConfirm(page: Page, cards: Card[]) {
  await page.goto(`/publish/${cards.map(card => card.id).join(',')}`);
}

/** Gives the items of a finished run the outcomes of `overrides`, in order. */
function changeOutcomes(
  progress: PublishProgress,
  overrides: Partial<ProgressItem>[],
): PublishProgress {
  const items = progress.items.map((item, index) => ({
    ...item,
    ...overrides[index],
  }));
  const countItems = (status: ProgressItem['status']) =>
    items.filter(item => item.status === status).length;
  return {
    items,
    totalCount: items.length,
    pendingCount: countItems('pending'),
    succeededCount: countItems('succeeded'),
    failedCount: countItems('failed'),
  };
}

test('publish confirm', async ({api, app, page}) => {
  await app.signIn('demo');
  const cards = await listCards(api, 'ready');
  const releasePreview = await app.holdRequests('POST /listings/preview');
  await openPublishConfirm(page, cards);
  await expect(page.getByText(/^5 cards · /)).toBeVisible();
  await app.capture('publish-loading');
  await releasePreview();
  await expect(page.getByText('You keep about')).toBeVisible();
  await app.capture('publish-ready');
  await app.setOffline(true);
  await app.capture('publish-offline');
  await app.setOffline(false);

  await app.failRequests('POST /listings/publish', {
    status: 409,
    code: 'version_conflict',
    message:
      'Some of these cards just changed. Check them, then publish again.',
  });
  await getButton(page, 'Publish 5 listings').click();
  await expect(page.getByText(/just changed/)).toBeVisible();
  await app.capture('publish-conflict');

  await api.patch(`/cards/${cards[0].id}`, {
    sport: null,
    title: LONG_TITLE,
    priceCents: 1_234_567,
  });
  await api.patch(`/cards/${cards[1].id}`, {sport: null});
  await openPublishConfirm(page, cards);
  await expect(page.getByText('2 cards will be left out.')).toBeVisible();
  await app.capture('publish-blocked');
  await app.holdRequests('PATCH /cards');
  await getButton(page, /^Fix both/)
    .first()
    .click();
  await page.getByRole('radio', {name: 'Baseball'}).click();
  await expect(page.getByText(/^Saving your changes/)).toBeAttached();
  await app.capture('publish-waiting', () =>
    page.getByText(/^Saving your changes/).scrollIntoViewIfNeeded(),
  );
});

test('publish without a connection', async ({api, app, page}) => {
  await app.signIn();
  const {cards} = await createBatch(api, [0.94, 0.94]);
  for (const {id} of cards) {
    await api.patch(`/cards/${id}`, {priceCents: 1850, markReady: true});
  }
  await openPublishConfirm(page, cards);
  await expect(getButton(page, 'Connect eBay to publish')).toBeVisible();
  await app.capture('publish-not-connected');
  await app.setFontScale(2);
  await app.capture('publish-large-text');

  const preview = await api.post<PublishPreview>('/listings/preview', {
    cardIds: cards.map(card => card.id),
  });
  const message =
    'This Flipstack server has no eBay keys yet. You can still scan and price cards.';
  await app.stubRequests('POST /listings/preview', {
    ...preview,
    connection: {...preview.connection, state: 'not_configured', message},
    accountBlocker: {code: 'publishing_not_set_up', message},
  });
  await page.reload();
  await expect(page.getByText(message)).toBeVisible();
  await app.capture('publish-not-set-up');

  await app.failRequests('POST /listings/preview');
  await page.reload();
  await expect(page.getByText('Couldn’t check these cards')).toBeVisible();
  await app.capture('publish-error');

  await page.goto('/publishing');
  await expect(page.getByText('Nothing is being published')).toBeVisible();
  await app.capture('progress-empty');
});

test('publish progress', async ({api, app, page}) => {
  await app.signIn('demo');
  await openPublishConfirm(page, await listCards(api, 'ready'));
  await getButton(page, 'Publish 5 listings').click();
  await expect(page.getByText('5 listings are live')).toBeVisible();
  await app.capture('progress-success');

  const progress = await api.get<PublishProgress>('/listings/progress');
  const showOutcomes = async (
    overrides: Partial<ProgressItem>[],
    text: string,
  ) => {
    await app.stubRequests(
      'GET /listings/progress',
      changeOutcomes(progress, overrides),
    );
    await page.goto('/publishing');
    await expect(page.getByText(text).first()).toBeVisible();
  };

  const pending = {status: 'pending'} as const;
  await showOutcomes(
    [{}, {}, {...pending, isRunning: true}, pending, pending],
    'Publishing 3 of 5',
  );
  await app.capture('progress-running');
  await getButton(page, 'Continue in the background').click();
  await expect(getButton(page, /^Publishing 3 of 5/)).toBeVisible();
  await app.capture('inventory-publishing');

  await showOutcomes(
    [
      {
        status: 'failed',
        failureCode: 'selling_limit',
        title: LONG_TITLE,
        priceCents: 1_234_567,
        message: 'This card would go over your monthly eBay selling limit.',
      },
      {message: 'Listed, but not promoted. Your account can’t use ads yet.'},
    ],
    '4 of 5 published',
  );
  await app.capture('progress-failed');
  await app.setFontScale(2);
  await app.capture('progress-large-text', () =>
    getButton(page, /^Retry: /).scrollIntoViewIfNeeded(),
  );

  await api.send('DELETE', '/marketplace/connection');
  const signedOut = {
    status: 'failed',
    failureCode: 'reauth',
    message: 'Reconnect your eBay account to continue.',
  } as const;
  await showOutcomes([signedOut, signedOut], 'eBay signed Flipstack out');
  await app.capture('progress-reconnect');
});
