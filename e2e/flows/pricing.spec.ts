import type {Card, User} from '../../src/api/generated';
import {expect, test} from '../support';
import {findDraftCard, SOLD_PAGE_TEXT} from '../support/pricing';

// The demo profile's own sales would count as comps.
test.beforeEach(({app}) => app.signIn('drafts'));

test('prices a card without comps from a pasted page', async ({api, page}) => {
  const card = await findDraftCard(api, 'Derek Sato');
  await page.goto(`/cards/${card.id}/comps`);

  await page.getByRole('button', {name: 'Add sales'}).first().click();
  await page.getByRole('textbox', {name: 'Page text'}).fill(SOLD_PAGE_TEXT);
  await page.getByRole('button', {name: 'Preview'}).click();
  await page.getByRole('button', {name: 'Add 4 sales'}).click();

  await expect(page.getByRole('button', {name: 'Use $3.25'})).toBeVisible();
  await expect
    .poll(async () => (await api.get<Card>(`/cards/${card.id}`)).priceCents)
    .toBe(325);
});

test('keeps a dropped sale dropped after a restart', async ({api, page}) => {
  const card = await findDraftCard(api, 'Mateo Vargas');
  await page.goto(`/cards/${card.id}/comps`);

  await page.getByRole('checkbox').first().click();
  await expect(page.getByText(/sale dropped/)).toBeVisible();
  await page.reload();

  await expect(page.getByRole('radio', {name: 'Raw (13)'})).toBeVisible();
});

test('remembers the grading fee', async ({api, page}) => {
  const card = await findDraftCard(api, 'Andre Whitlock');
  await page.goto(`/cards/${card.id}/grade`);
  await expect(page.getByText('−$5.00')).toBeVisible();

  await page.getByRole('textbox', {name: 'Grading fee'}).fill('15');
  await expect(page.getByText('$80.00')).toBeVisible();
  // The comparison and the save are separate requests; a reload aborts the save.
  await expect
    .poll(async () => (await api.get<User>('/me')).gradingFeeCents)
    .toBe(1500);
  await page.reload();

  await expect(page.getByText('Worth grading')).toBeVisible();
});

test('uses the median in an unsaved Card Detail form', async ({api, page}) => {
  const card = await findDraftCard(api, 'Mateo Vargas');
  const titleInput = page.getByRole('textbox', {name: 'Title'});
  const priceInput = page.getByRole('textbox', {name: 'Price'});
  await page.goto(`/cards/${card.id}`);
  await titleInput.fill('Vargas Silver rookie');
  await priceInput.fill('5');

  await page.getByRole('button', {name: /^Sold comps/}).click();
  await page.getByRole('button', {name: 'Use $18.50'}).last().click();

  await expect(priceInput).toHaveValue('18.50');
  await expect(titleInput).toHaveValue('Vargas Silver rookie');
});

test('shows the whole keypad on a small phone with 200% text', async ({
  api,
  app,
  page,
}) => {
  const card = await findDraftCard(api, 'Derek Sato');
  await page.setViewportSize({width: 320, height: 568});
  await page.goto(`/price/${card.id}`);

  await app.setFontScale(2);

  await expect(page.getByText('$0.00')).toBeInViewport({ratio: 1});
  await expect(page.getByRole('button', {name: 'Delete digit'})).toBeInViewport(
    {ratio: 1},
  );
});
