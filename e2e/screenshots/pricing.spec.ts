import type {CardComps, GradeComparison} from '../../src/api/generated';
import {expect, test} from '../support';
import {findDraftCard, SOLD_PAGE_TEXT} from '../support/pricing';

// The demo profile's own sales would count as comps.
test.beforeEach(({app}) => app.signIn('drafts'));

test('comps', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Mateo Vargas');
  const releaseRequests = await app.holdRequests('GET /comps');
  await page.goto(`/cards/${card.id}/comps`);
  await app.capture('comps-loading');
  await releaseRequests();
  await expect(page.getByText('Median, last 90 days')).toBeVisible();
  await app.capture('comps-default');

  await app.setFontScale(2);
  await app.capture('comps-large-text');
  await app.setFontScale(1);

  await app.setOffline(true);
  await app.capture('comps-offline');
  await app.setOffline(false);

  await page.getByRole('radio', {name: 'PSA 9'}).click();
  await page.getByRole('checkbox').first().click();
  await app.capture('comps-left-out', () =>
    page.getByText('Different grader').scrollIntoViewIfNeeded(),
  );
});

test('comps with weak data', async ({app, api, page}) => {
  const spreadCard = await findDraftCard(api, 'Tomas Ferreira');
  await page.goto(`/cards/${spreadCard.id}/comps`);
  await expect(page.getByText(/Prices vary a lot/)).toBeVisible();
  await app.capture('comps-widely-spread');

  const thinCard = await findDraftCard(api, 'Marcus Dellacroix');
  await page.goto(`/cards/${thinCard.id}/comps`);
  await page.getByRole('radio', {name: 'PSA 9'}).click();
  await app.capture('comps-thin');
});

test('comps without data', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Derek Sato');
  const restoreRequests = await app.failRequests('GET /comps');
  await page.goto(`/cards/${card.id}/comps`);
  await expect(page.getByText('Couldn’t load sold prices')).toBeVisible();
  await app.capture('comps-error');

  await restoreRequests();
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('No sales in the last 90 days')).toBeVisible();
  await app.capture('comps-empty');

  const comps = await api.get<CardComps>(`/comps?cardId=${card.id}`);
  await app.stubRequests('GET /comps', {...comps, sourceStatus: 'unavailable'});
  await page.reload();
  await expect(page.getByText('Source unavailable')).toBeVisible();
  await app.capture('comps-unavailable');
});

test('grade compare', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Andre Whitlock');
  const releaseRequests = await app.holdRequests('GET /grade-comparison');
  await page.goto(`/cards/${card.id}/grade`);
  await app.capture('grade-compare-loading');
  await releaseRequests();
  await expect(page.getByText('$70.00')).toBeVisible();
  await app.capture('grade-compare-default');

  await app.setFontScale(2);
  await app.capture('grade-compare-large-text');
  await app.setFontScale(1);

  await app.setOffline(true);
  await app.capture('grade-compare-offline');
  await app.setOffline(false);

  const thinCard = await findDraftCard(api, 'Marcus Dellacroix');
  await page.goto(`/cards/${thinCard.id}/grade`);
  await expect(page.getByText('Not enough sales')).toBeVisible();
  await app.capture('grade-compare-not-enough-sales');

  const emptyCard = await findDraftCard(api, 'Derek Sato');
  const comparison = await api.get<GradeComparison>(
    `/grade-comparison?cardId=${emptyCard.id}`,
  );
  await app.stubRequests('GET /grade-comparison', {
    ...comparison,
    sourceStatus: 'unavailable',
  });
  await page.goto(`/cards/${emptyCard.id}/grade`);
  await expect(page.getByText('Source unavailable')).toBeVisible();
  await app.capture('grade-compare-unavailable');
});

test('add sales', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Derek Sato');
  const previewButton = page.getByRole('button', {name: 'Preview'});
  const pageInput = page.getByRole('textbox', {name: 'Page text'});
  await page.goto(`/add-sales?cardId=${card.id}`);
  await expect(page.getByText('2019 Apex · #88')).toBeVisible();
  await app.capture('add-sales-paste');

  await pageInput.fill('Sign in to see sold items');
  await previewButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await app.capture('add-sales-error');

  await pageInput.fill(SOLD_PAGE_TEXT);
  await previewButton.click();
  await expect(page.getByText('Check sales')).toBeVisible();
  await app.capture('add-sales-preview');

  await page.getByRole('button', {name: 'Add 4 sales'}).click();
  await expect(page.getByText('4 sales added')).toBeVisible();
  await page.goto(`/cards/${card.id}/comps`);
  await expect(page.getByText('Median, last 90 days')).toBeVisible();
  await app.capture('comps-added-sales');

  await page.getByRole('button', {name: 'Add sales'}).click();
  await page.getByRole('radio', {name: 'CSV file'}).click();
  await app.capture('add-sales-file');
  await page.getByRole('radio', {name: 'Type one'}).click();
  await previewButton.click();
  await app.capture('add-sales-typed');
  await app.setFontScale(2);
  await app.capture('add-sales-large-text');
});

test('price the rest', async ({app, api, page}) => {
  const cardIds = [];
  for (const player of ['Cole Brandt', 'Andre Whitlock', 'Derek Sato']) {
    const {id} = await findDraftCard(api, player);
    // A grade without comps leaves the price empty.
    await api.patch(`/cards/${id}`, {gradingCompany: 'SGC', gradeValue: 8});
    cardIds.push(id);
  }
  const pressButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).click();
  await page.goto(`/price/${cardIds.join(',')}`);
  await pressButton('Next');
  await app.capture('price-the-rest-error');
  await app.setFontScale(2);
  await app.capture('price-the-rest-error-large-text');
  await app.setFontScale(1);

  await pressButton('4');
  await pressButton('Next');
  await expect(page.getByText('2 of 3')).toBeVisible();
  for (const key of ['1', '2', 'Decimal point', '5']) {
    await pressButton(key);
  }
  await app.capture('price-the-rest-default');

  await app.setFontScale(2);
  await app.capture('price-the-rest-large-text');
  await app.setFontScale(1);

  await pressButton('One price');
  await page.getByRole('textbox').fill('1.99');
  await app.capture('price-the-rest-one-price');
  await pressButton('Price 2 cards');
  await expect(page.getByText('Every card has a price')).toBeVisible();
  await app.capture('price-the-rest-done');
});

test('pricing in Card Detail', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Mateo Vargas');
  await page.goto(`/cards/${card.id}`);
  await expect(page.getByText('14 sales · 90 days')).toBeVisible();
  await app.capture('comps-panel-default');

  await page.getByRole('textbox', {name: 'Price'}).fill('21');
  await app.capture('net-estimate-envelope-hint', () =>
    page.getByText('Use $19.99').scrollIntoViewIfNeeded(),
  );
  await page.getByRole('button', {name: /^You keep about/}).click();
  await app.capture('net-estimate-breakdown');

  const emptyCard = await findDraftCard(api, 'Derek Sato');
  await page.goto(`/cards/${emptyCard.id}`);
  await app.capture('comps-panel-empty', () =>
    page.getByText('Find sold listings').scrollIntoViewIfNeeded(),
  );
});

test('bulk prices', async ({app, api, page}) => {
  const card = await findDraftCard(api, 'Mateo Vargas');
  await page.goto(`/batches/${card.batchId}`);
  for (const name of ['Edit many', 'Select all', 'Pricing']) {
    await page.getByRole('button', {name}).click();
  }
  await app.capture('bulk-prices-default');

  await page.getByRole('radio', {name: 'From median'}).click();
  await page.getByRole('button', {name: 'Increase price'}).click();
  await page.getByRole('radio', {name: 'Promote'}).click();
  await expect(page.getByText(/Asking value goes from/)).toBeVisible();
  await app.capture('bulk-prices-median');
});
