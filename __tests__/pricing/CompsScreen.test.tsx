import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {CardComps} from '../../src/api/generated';
import {CompsScreen} from '../../src/screens/pricing/CompsScreen';
import {
  buildCard,
  createErrorResponse,
  renderScreen,
  StubServer,
} from '../support';
import {
  buildComp,
  buildComps,
  buildCompsSummary,
  buildEmptyComps,
  buildExcludedSale,
} from '../support/pricingFactories';

const card = buildCard({
  year: 2023,
  set: 'Apex Chrome',
  player: 'Mateo Vargas',
  parallel: 'Red & Blue',
  cardNumber: '27',
});

function createServer(comps: CardComps = buildComps(card.id)) {
  return new StubServer([card]).on('GET /comps', comps);
}

function renderComps(server = createServer()) {
  return renderScreen('Comps', CompsScreen, {
    server,
    params: {cardId: card.id},
  });
}

it('shows the median, low and high', async () => {
  await renderComps();

  expect(await screen.findByText('Low $13.00')).toBeOnTheScreen();
  expect(screen.getByText('High $24.99')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Use $18.50'})).toBeOnTheScreen();
});

it('does not offer the price of a card’s previous identity', async () => {
  const server = createServer();
  server.updateCard(card.id, {parallel: 'Gold', compsStatus: 'pending'});

  await renderComps(server);

  await screen.findByRole('button', {name: /^(Find sold listings|Use \$)/});
  expect(screen.queryByRole('button', {name: 'Use $18.50'})).toBeNull();
});

it('names the reason for a left-out sale', async () => {
  const excludedSales = [buildExcludedSale({reason: 'other_parallel'})];

  await renderComps(createServer(buildComps(card.id, {excludedSales})));

  expect(await screen.findByText('Different parallel')).toBeOnTheScreen();
});

it('does not offer to count an older sale', async () => {
  const olderComps = [buildComp({soldAt: '2026-05-01'})];

  await renderComps(createServer(buildEmptyComps(card.id, {olderComps})));

  expect(await screen.findByText('Older · 1')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('flags thin data', async () => {
  const raw = buildCompsSummary({saleCount: 2, isThin: true});
  const summaries = {raw, g9: null, g10: null};

  await renderComps(createServer(buildComps(card.id, {summaries})));

  expect(await screen.findByText(/Only 2 sales/)).toBeOnTheScreen();
});

it('drops a counted sale with one tap', async () => {
  const excludedSales = [
    buildExcludedSale({reason: null, matchedGrade: 'raw'}),
  ];
  const server = createServer().on(
    'PUT /comps/:id/choice',
    buildEmptyComps(card.id, {excludedSales}),
  );
  await renderComps(server);

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText('Dropped by you')).toBeOnTheScreen();
  expect(server.getRequests('PUT /comps/sale-1/choice')[0].body).toEqual({
    cardId: card.id,
    grade: null,
  });
});

it('counts a left-out sale in the grade that is open', async () => {
  const comps = buildComps(card.id, {excludedSales: [buildExcludedSale()]});
  const server = createServer(comps).on('PUT /comps/:id/choice', comps);
  await renderComps(server);

  fireEvent.press(await screen.findByRole('radio', {name: 'PSA 9 (0)'}));
  fireEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByText(/counted as PSA 9/)).toBeOnTheScreen();
  expect(server.getRequests('PUT /comps/sale-2/choice')[0].body).toMatchObject({
    grade: 'g9',
  });
});

it('reports a choice that could not be saved', async () => {
  const failure = createErrorResponse(503, 'unavailable', 'Try again soon.');
  await renderComps(createServer().on('PUT /comps/:id/choice', failure));

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
});

it('removes an added sale after confirmation', async () => {
  const comps = buildComps(card.id, {comps: [buildComp({isRemovable: true})]});
  const server = createServer(comps).on('DELETE /comps/:id', null);
  await renderComps(server);

  fireEvent.press(await screen.findByRole('button', {name: /^Remove 2023/}));
  server.on('GET /comps', buildEmptyComps(card.id));
  fireEvent.press(await screen.findByRole('button', {name: 'Remove'}));

  expect(await screen.findByText(/No sales in the last/)).toBeOnTheScreen();
});

it('hands the starting bid to the unsaved form of Card Detail', async () => {
  const {navigation} = await renderComps();
  const params = {cardId: card.id, reviewCardIds: [card.id]};
  await act(async () =>
    navigation.reset({
      routes: [
        {name: 'CardDetail', params},
        {name: 'Comps', params: {cardId: card.id, format: 'auction'}},
      ],
    }),
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Start at $12.99'}));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: {...params, chosenPriceCents: 1299},
  });
});

it('saves the price itself when opened without Card Detail', async () => {
  const server = createServer().on('PATCH /cards/:id', card);
  await renderComps(server);

  fireEvent.press(await screen.findByRole('button', {name: 'Use $18.50'}));

  await waitFor(() =>
    expect(server.getRequests('PATCH /cards/:id')[0]?.body).toEqual({
      priceCents: 1850,
    }),
  );
});

it('opens eBay’s sold search for a card without sales', async () => {
  const {deviceServices} = await renderComps(
    createServer(buildEmptyComps(card.id)),
  );

  fireEvent.press(await screen.findByText('Find sold listings'));

  const {searchParams} = new URL(deviceServices.links.openedUrls[0]);
  expect(searchParams.get('_nkw')).toBe(
    '2023 Apex Chrome Mateo Vargas Red & Blue 27',
  );
  expect(searchParams.get('LH_Sold')).toBe('1');
});

it('does not report an unavailable source as no sales', async () => {
  await renderComps(
    createServer(buildEmptyComps(card.id, {sourceStatus: 'unavailable'})),
  );

  expect(await screen.findByText('Source unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/No sales/)).toBeNull();
});

it('keeps loaded sales offline, with their choices disabled', async () => {
  const {setOnline} = await renderComps();
  await screen.findByRole('checkbox');

  await setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toBeDisabled();
});
