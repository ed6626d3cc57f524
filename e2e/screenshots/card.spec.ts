import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createBatch, expect, test} from '../support';
import {EXTREME_CARD_CHANGES, getDemoDrafts, scrollToText} from './reviewData';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

test('card detail of a priced card', async ({app, api, page}) => {
  await app.signIn('demo');
  const {cards} = await getDemoDrafts(api);
  const reviewCardIds = cards.map(card => card.id);
  await page.goto(`/batches/${cards[0].batchId}`);
  await pressButton(page, new RegExp(`^${cards[0].player},`));
  await expect(
    page.getByText(`Card 1 of ${reviewCardIds.length}`),
  ).toBeVisible();
  await expect(page.getByText('Median', {exact: true})).toBeVisible();
  await app.capture('card-detail-default');

  await page.getByRole('switch', {name: /^Promote/}).click();
  await page.getByRole('switch', {name: 'Accept Best Offers'}).click();
  await page.getByRole('textbox', {name: 'Price'}).fill('21');
  await app.capture('card-detail-options', scrollToText(page, 'Title'));

  await pressButton(page, /^Shipping/);
  await app.capture('card-detail-shipping');
  await pressButton(page, 'Close');

  await app.setFontScale(2);
  await app.capture('card-detail-large-text', scrollToText(page, 'Title'));
  await app.setFontScale(1);

  await page.getByRole('radio', {name: 'Auction'}).click();
  await page.getByRole('textbox', {name: 'Starting bid'}).fill('0.50');
  await pressButton(page, 'Save and next');
  await app.capture('card-detail-invalid', scrollToText(page, 'Title'));

  await pressButton(page, 'Back');
  await app.capture('card-detail-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Open the front full screen');
  await app.capture('card-photos-default');

  await api.patch(`/cards/${cards[1].id}`, EXTREME_CARD_CHANGES);
  await page.goto(`/cards/${cards[1].id}`);
  await expect(page.getByRole('heading', {name: /Maximiliano/})).toBeVisible();
  await app.capture('card-detail-extremes');
});

test('card detail of an uncertain card', async ({app, api, page}) => {
  await app.signIn();
  const {cards} = await createBatch(api, [0.42]);
  await page.goto(`/cards/${cards[0].id}`);
  await expect(page.getByText('Needs review · 42%')).toBeVisible();
  await app.capture('card-detail-needs-review');
  await app.capture(
    'card-detail-uncertain-fields',
    scrollToText(page, 'Player'),
  );

  await page.getByRole('switch', {name: 'Graded'}).click();
  await page.getByRole('textbox', {name: 'Grade', exact: true}).fill('9');
  await pressButton(page, /^Graded by/);
  await page.getByRole('radio', {name: 'PSA'}).click();
  await app.capture('card-detail-graded', scrollToText(page, 'Sport'));

  await pressButton(page, 'Hide details');
  await app.setOffline(true);
  await app.capture('card-detail-offline');

  await pressButton(page, 'More actions');
  await app.capture('card-detail-actions');
});

test('card detail of a card being identified', async ({app, api, page}) => {
  await app.signIn();
  const cardId = randomUUID();
  await api.put(`/cards/${cardId}`, {batchId: randomUUID(), scanIndex: 0});
  await page.goto(`/cards/${cardId}`);
  await expect(page.getByText('Identifying')).toBeVisible();
  await app.capture('card-detail-identifying');
});

test('card detail of a card that eBay refused', async ({app, api, page}) => {
  await app.signIn('demo');
  const [card] = (await getDemoDrafts(api)).cards;
  const errorMessage =
    'eBay doesn’t allow the word “reprint” in this category. Change the title and publish again.';
  await app.stubRequests('POST /cards/lookup', {
    cards: [{...card, status: 'failed', errorMessage}],
  });
  await page.goto(`/cards/${card.id}`);
  await expect(page.getByText(errorMessage)).toBeVisible();
  await expect(page.getByText('Median', {exact: true})).toBeVisible();
  await app.capture('card-detail-failed');
});

test('card detail without a card', async ({app, page}) => {
  await app.signIn();
  const releaseRequests = await app.holdRequests('POST /cards/lookup');
  await page.goto(`/cards/${randomUUID()}`);
  await app.capture('card-detail-loading');

  await releaseRequests();
  await expect(page.getByText('This card was deleted')).toBeVisible();
  await app.capture('card-detail-empty');

  await app.failRequests('POST /cards/lookup');
  await page.goto(`/cards/${randomUUID()}`);
  await expect(page.getByText('Couldn’t load this card')).toBeVisible();
  await app.capture('card-detail-error');
});
