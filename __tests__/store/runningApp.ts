import {
  createMemoryServices,
  type MemoryServices,
} from '../../dev/standIns/memory';
import {addShot} from '../../src/store/captureActions';
import {selectCardView} from '../../src/store/cardSelectors';
import {createAppStore} from '../../src/store/createAppStore';
import {startSession} from '../../src/store/sessionActions';
import {restoreStore, startBackgroundTasks} from '../../src/store/startStore';
import {BATCH_ID, USER_ID} from '../support/factories';
import {FakeCardServer} from '../support/fakeCardServer';
import {API_BASE_URL} from '../support/stubServer';

const stopCallbacks: (() => void)[] = [];

/** Call at the top of a test file that uses `launchApp`. */
export function installFakeTimers(): void {
  beforeEach(() => {
    // Node's Request and Response read their bodies through these.
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterEach(() => {
    stopCallbacks.splice(0).forEach(stop => stop());
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

/** Advances the clock in steps, letting requests finish between them. */
export async function advanceTime(durationMs = 1_000): Promise<void> {
  const stepCount = 20;
  for (let step = 0; step < stepCount; step += 1) {
    await jest.advanceTimersByTimeAsync(durationMs / stepCount);
    await new Promise(resolve => setImmediate(() => resolve(undefined)));
  }
}

interface LaunchOptions {
  server?: FakeCardServer;
  device?: MemoryServices;
  fetchFn?: typeof fetch;
  isOnline?: boolean;
}

/** Starts the store with no screens, and signs in unless a session is stored. */
export async function launchApp({
  server = new FakeCardServer(),
  device = createMemoryServices(),
  fetchFn = server.fetch,
  isOnline = true,
}: LaunchOptions = {}) {
  function setOnline(isNowOnline: boolean) {
    server.isReachable = isNowOnline;
    device.network.setOnline(isNowOnline);
  }
  setOnline(isOnline);
  const options = {apiBaseUrl: API_BASE_URL, deviceServices: device, fetchFn};
  const store = createAppStore(options);
  await restoreStore(store);
  const stop = startBackgroundTasks(store, options);
  stopCallbacks.push(stop);
  if (store.getState().session.token === null) {
    await store.dispatch(startSession({token: 'token', userId: USER_ID}));
    await advanceTime();
  }

  return {
    store,
    server,
    device,
    stop,
    setOnline,
    getCard: (cardId: string) =>
      selectCardView(store.getState(), cardId, device.photoFiles),
    getOutboxItems: () =>
      Object.values(store.getState().outbox.itemsByResourceId).flat(),
    async scanCard(front = 'front', back = 'back', batchId = BATCH_ID) {
      await store.dispatch(addShot(batchId, {uri: front}));
      const shot = await store.dispatch(addShot(batchId, {uri: back}));
      return shot!.cardId;
    },
  };
}

export type RunningApp = Awaited<ReturnType<typeof launchApp>>;

export function relaunchApp(app: RunningApp, {isOnline = true} = {}) {
  app.stop();
  return launchApp({server: app.server, device: app.device, isOnline});
}
