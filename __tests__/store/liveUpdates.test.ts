import {cardQueries, type InventoryFilter} from '../../src/api/cardQueries';
import type {Card} from '../../src/api/types';
import {cardsReceived} from '../../src/store/cardsSlice';
import {buildCard} from '../support/factories';
import {FakeCardServer} from '../support/fakeCardServer';
import {advanceTime, installFakeTimers, launchApp} from './runningApp';

installFakeTimers();

async function launchWithCards() {
  const cards = [buildCard(), buildCard()];
  const app = await launchApp({server: new FakeCardServer(cards)});
  app.store.dispatch(cardsReceived(cards));
  const emitCardChange = (cardId: string) =>
    app.device.liveUpdates.emitChange({topic: 'cards', ids: [cardId]});
  return {...app, cards, emitCardChange};
}

it('fetches a burst of changed cards with one lookup', async () => {
  const app = await launchWithCards();
  const ids = app.cards.map(card => card.id);

  [...ids, ...ids].forEach(app.emitCardChange);
  await advanceTime();

  const requests = app.server.getRequests('POST /cards/lookup');
  expect(requests.map(({body}) => body)).toEqual([{ids}]);
});

it('removes a card that the lookup no longer finds', async () => {
  const app = await launchWithCards();
  const [{id}] = app.cards;
  app.server.deleteCard(id);

  app.emitCardChange(id);
  await advanceTime();

  expect(app.getCard(id)).toBeUndefined();
});

it('ignores a response older than the cached card', async () => {
  const app = await launchWithCards();
  const [card] = app.cards;
  app.store.dispatch(cardsReceived([{...card, version: 2, year: 2020}]));

  app.store.dispatch(cardsReceived([card]));

  expect(app.getCard(card.id)?.year).toBe(2020);
});

it('refetches the queries of a changed topic', async () => {
  const app = await launchWithCards();

  app.device.liveUpdates.emitChange({topic: 'me', ids: []});
  await advanceTime();

  expect(app.server.getRequests('GET /me')).toHaveLength(2);
});

it('refetches after the socket reconnects', async () => {
  const app = await launchWithCards();

  app.device.liveUpdates.emitConnect();
  await advanceTime();

  expect(app.server.getRequests('GET /me')).toHaveLength(2);
});

describe('an open list', () => {
  async function countRefetches(
    filter: InventoryFilter,
    changes: Partial<Card>,
  ) {
    const app = await launchWithCards();
    const [{id}] = app.cards;
    app.store.dispatch(cardQueries.endpoints.loadInventory.initiate(filter));
    await advanceTime();

    app.server.updateCard(id, changes);
    app.emitCardChange(id);
    await advanceTime();

    return app.server.getRequests('GET /cards').length - 1;
  }

  it('is refetched when a card enters its tab', async () => {
    expect(await countRefetches({tab: 'ready'}, {tab: 'ready'})).toBe(1);
  });

  it('is not refetched when a card leaves its tab', async () => {
    expect(await countRefetches({tab: 'draft'}, {tab: 'ready'})).toBe(0);
  });

  it('is refetched when it is sorted by a price that changes', async () => {
    const filter = {tab: 'draft', sort: 'price_high'} as const;

    expect(await countRefetches(filter, {priceCents: 99})).toBe(1);
  });

  it('is not refetched when it is sorted by date and a price changes', async () => {
    const filter = {tab: 'draft', sort: 'newest'} as const;

    expect(await countRefetches(filter, {priceCents: 99})).toBe(0);
  });
});
