import {v4 as createUuid} from 'uuid';

import {cardQueries} from '../../src/api/cardQueries';
import {cardsReceived} from '../../src/store/cardsSlice';
import {MAX_RESULTS_PER_ENDPOINT} from '../../src/store/offlineCache/queryCache';
import {queueCardEdits} from '../../src/store/outbox/cardActions';
import {signOut, startSession} from '../../src/store/sessionActions';
import {buildCard} from '../support/factories';
import {FakeCardServer} from '../support/fakeCardServer';
import {
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
  type RunningApp,
} from './runningApp';

installFakeTimers();

const {loadInventory, getBatch, getMe} = cardQueries.endpoints;

async function openDrafts(app: RunningApp, q?: string) {
  const filter = {tab: 'draft', q} as const;
  app.store.dispatch(loadInventory.initiate(filter));
  await advanceTime(2_000);
  return loadInventory.select(filter)(app.store.getState()).data;
}

function getStoredKeys(app: RunningApp, fragment: string): string[] {
  const keys = [...app.device.storage.values.keys()];
  return keys.filter(key => key.includes(fragment));
}

async function launchWithDraftsRead() {
  const card = buildCard({id: createUuid()});
  const app = await launchApp({server: new FakeCardServer([card])});
  await openDrafts(app);
  return {app, card};
}

it('shows a list and its cards offline after a relaunch', async () => {
  const {app, card} = await launchWithDraftsRead();

  const offlineApp = await relaunchApp(app, {isOnline: false});

  expect((await openDrafts(offlineApp))?.pages[0].cardIds).toEqual([card.id]);
  expect(offlineApp.getCard(card.id)).toMatchObject(card);
});

it('shows the profile offline after a relaunch', async () => {
  const offlineApp = await relaunchApp(await launchApp(), {isOnline: false});
  await advanceTime();

  const {data} = getMe.select()(offlineApp.store.getState());

  expect(data?.email).toBe('seller@example.com');
});

it('replaces a stored result with the server’s', async () => {
  const {app} = await launchWithDraftsRead();
  app.server.cards = [];

  const drafts = await openDrafts(await relaunchApp(app));

  expect(drafts?.pages[0].cardIds).toEqual([]);
});

it('shows nothing of one user to the next', async () => {
  const {app, card} = await launchWithDraftsRead();
  app.setOnline(false);

  await app.store.dispatch(signOut());
  await app.store.dispatch(startSession({token: 'other', userId: 'user-2'}));

  expect(await openDrafts(app)).toBeUndefined();
  expect(app.getCard(card.id)).toBeUndefined();
});

it('does not store search results', async () => {
  const app = await launchApp();

  await openDrafts(app, 'vargas');

  expect(getStoredKeys(app, 'vargas')).toEqual([]);
});

it('stores a bounded number of results for an endpoint', async () => {
  const app = await launchApp();

  for (let index = 0; index < MAX_RESULTS_PER_ENDPOINT + 5; index += 1) {
    await app.store.dispatch(getBatch.initiate({batchId: `batch-${index}`}));
  }
  await advanceTime();

  expect(getStoredKeys(app, 'results/getBatch')).toHaveLength(
    MAX_RESULTS_PER_ENDPOINT,
  );
});

it('stores no value above 1 MB with 10,000 cards, each with a queued edit', async () => {
  const cards = Array.from({length: 10_000}, () =>
    buildCard({id: createUuid(), title: '字'.repeat(80)}),
  );
  const app = await launchApp({server: new FakeCardServer(cards)});
  app.store.dispatch(cardsReceived(cards));
  await openDrafts(app);
  app.setOnline(false);

  await app.store.dispatch(
    queueCardEdits(cards.map(({id}) => ({cardId: id, changes: {year: 2020}}))),
  );
  await advanceTime(2_000);

  const sizes = [...app.device.storage.values.values()].map(
    value => new Blob([value]).size,
  );
  expect(getStoredKeys(app, '/outbox/')).toHaveLength(10_000);
  expect(getStoredKeys(app, '/cards/')).toHaveLength(32);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});
