import {AppState} from 'react-native';

import {SALES_SYNC_INTERVAL_MS} from '../../src/store/salesSync';
import {FakeCardServer} from '../support/fakeCardServer';
import {advanceTime, installFakeTimers, launchApp} from './runningApp';

installFakeTimers();

afterEach(() => {
  AppState.currentState = 'active';
});

async function launchWithSync({isOnline = true} = {}) {
  const server = new FakeCardServer().on('POST /sales/sync', {newSaleCount: 0});
  const app = await launchApp({server, isOnline});
  return {
    ...app,
    countSyncs: () => server.getRequests('POST /sales/sync').length,
  };
}

it('syncs when the app opens', async () => {
  const app = await launchWithSync();

  expect(app.countSyncs()).toBe(1);
});

it('syncs every 15 minutes in the foreground', async () => {
  const app = await launchWithSync();

  await advanceTime(2 * SALES_SYNC_INTERVAL_MS + 60_000);

  expect(app.countSyncs()).toBe(3);
});

it('does not sync in the background', async () => {
  const app = await launchWithSync();
  AppState.currentState = 'background';

  await advanceTime(2 * SALES_SYNC_INTERVAL_MS);

  expect(app.countSyncs()).toBe(1);
});

it('syncs on reconnection after opening offline', async () => {
  const app = await launchWithSync({isOnline: false});

  app.setOnline(true);
  app.device.liveUpdates.emitConnect();
  await advanceTime();

  expect(app.countSyncs()).toBe(1);
});
