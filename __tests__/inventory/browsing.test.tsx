import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import * as cardLabels from '../../src/utils/cardLabels';
import {buildListedCard, buildProgress} from '../publish/factories';
import {pressEnabled} from '../publish/support';
import {buildCard, createErrorResponse} from '../support';
import {
  createInventoryServer,
  findRow,
  renderInventory,
} from './renderInventory';

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search inventory'), text);
}

afterEach(() => jest.restoreAllMocks());

it('opens on the first tab with cards, with its count and value', async () => {
  await renderInventory([buildListedCard(), buildListedCard()]);

  expect(await screen.findByText('2 live listings')).toBeVisible();
  expect(screen.getByText('$37.00')).toBeVisible();
  expect(screen.getByRole('tab', {name: 'Listed 2'})).toBeSelected();
});

it('opens a draft in Card Detail', async () => {
  const {navigation} = await renderInventory([buildCard()]);

  fireEvent.press(await findRow('Mateo Vargas'));

  expect(navigation.getCurrentRoute()?.name).toBe('CardDetail');
});

it('opens a listed card in its listing', async () => {
  const {navigation} = await renderInventory([buildListedCard()]);

  fireEvent.press(await findRow('Mateo Vargas'));

  expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail');
});

it('offers scanning to an account without cards', async () => {
  await renderInventory([]);

  expect(await screen.findByText('No cards yet')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Scan cards'})).toBeEnabled();
});

it('leads to the tab that has the search’s matches', async () => {
  await renderInventory([buildCard(), buildListedCard({player: 'Derek Sato'})]);
  await findRow('Mateo Vargas');

  searchFor('sato');
  await pressEnabled('Show 1 card in Listed');

  expect(await findRow('Derek Sato')).toBeVisible();
});

it('requests the chosen sort', async () => {
  const {server} = await renderInventory([buildCard()]);

  await pressEnabled('Sort: Newest first');
  await pressEnabled('Price: high to low', 'radio');

  const requests = server.getRequests('GET /cards');
  expect(requests[requests.length - 1].query.get('sort')).toBe('price_high');
});

it('loads the cards on Retry after a failure', async () => {
  const cards = [buildCard()];
  const server = createInventoryServer(cards);
  server.on('GET /cards', createErrorResponse(503, 'unavailable', 'Busy.'));
  await renderInventory(cards, {server});
  await screen.findByText('Couldn’t load your cards');
  server.on('GET /cards', {cards, nextCursor: null});

  await pressEnabled('Retry');

  expect(await findRow('Mateo Vargas')).toBeVisible();
});

it('shows the price that a card sold for', async () => {
  await renderInventory([
    buildListedCard({status: 'sold', soldPriceCents: 4120}),
  ]);

  expect(await findRow('Mateo Vargas')).toHaveAccessibleName(
    /\$41\.20, Sale price/,
  );
});

it('labels the asking price of a sold card without an order', async () => {
  await renderInventory([buildListedCard({status: 'sold'})]);

  expect(await findRow('Mateo Vargas')).toHaveAccessibleName(
    /\$18\.50, Asking/,
  );
});

it('syncs sales on pull to refresh', async () => {
  const card = buildListedCard();
  const {server} = await renderInventory([card]);
  await findRow('Mateo Vargas');
  server.on('POST /sales/sync', () => {
    server.updateCard(card.id, {status: 'sold', tab: 'sold'});
    return {newSaleCount: 1};
  });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('tab', {name: 'Sold 1'})).toBeVisible();
  expect(await screen.findByText('No live listings')).toBeVisible();
});

it('leads back to publishing that is in progress', async () => {
  const server = createInventoryServer([]);
  server.on('GET /listings/progress', buildProgress({}, {status: 'pending'}));
  const {navigation} = await renderInventory([], {server});

  await pressEnabled(/^Publishing 2 of 2\. See/);

  expect(navigation.getCurrentRoute()?.name).toBe('PublishProgress');
});

it('mounts a screenful of rows out of 10,000 cards', async () => {
  await renderInventory(Array.from({length: 10_000}, () => buildCard()));

  const rows = await screen.findAllByTestId('inventory-row');

  expect(rows.length).toBeLessThan(30);
  expect(await screen.findByText('10,000 cards to review')).toBeVisible();
});

it('loads the next page when the end was reached during a refetch', async () => {
  const cards = Array.from({length: 101}, () => buildCard());
  const {server, deviceServices} = await renderInventory(cards);
  await screen.findAllByTestId('inventory-row');
  const heldResponses: (() => void)[] = [];
  server.on('GET /cards', async () => {
    await new Promise<void>(resolve => heldResponses.push(resolve));
    return {cards: cards.slice(0, 100), nextCursor: '100'};
  });
  act(() => deviceServices.liveUpdates.emitChange({topic: 'cards', ids: []}));
  await waitFor(() => expect(heldResponses).toHaveLength(1));

  fireEvent(screen.getByTestId('inventory-list'), 'endReached');
  await act(async () => heldResponses[0]());

  await waitFor(() =>
    expect(
      server.getRequests('GET /cards').map(({query}) => query.get('cursor')),
    ).toContain('100'),
  );
});

it('keeps every page of a scrolled tab while another tab is open', async () => {
  const cards = Array.from({length: 101}, () => buildCard());
  const {server, deviceServices} = await renderInventory(cards);
  const getSecondPageRequests = () =>
    server.getRequests('GET /cards').filter(({query}) => query.has('cursor'));
  await screen.findAllByTestId('inventory-row');
  const list = screen.getByTestId('inventory-list');
  fireEvent.scroll(list, {nativeEvent: {contentOffset: {x: 0, y: 500}}});
  fireEvent(list, 'endReached');
  await waitFor(() => expect(getSecondPageRequests()).toHaveLength(1));
  await pressEnabled('Listed', 'tab');

  act(() => deviceServices.liveUpdates.emitChange({topic: 'cards', ids: []}));

  await waitFor(() => expect(getSecondPageRequests()).toHaveLength(2));
});

it('renders one row when one card changes', async () => {
  const cards = [buildListedCard(), buildListedCard(), buildListedCard()];
  const {server, deviceServices} = await renderInventory(cards);
  await screen.findAllByTestId('inventory-row');
  const getCardName = jest.spyOn(cardLabels, 'getCardName');

  server.updateCard(cards[1].id, {priceCents: 850});
  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [cards[1].id]}),
  );
  await screen.findByText('$45.50');

  expect(getCardName.mock.calls).toMatchObject([[{id: cards[1].id}]]);
});
