import {
  createMemoryServices,
  type MemoryServices,
} from '../../dev/standIns/memory';
import {addShot} from '../../src/store/captureActions';
import {
  queueCardDeletes,
  queueCardEdits,
} from '../../src/store/outbox/cardActions';
import {BATCH_ID} from '../support/factories';
import {FakeCardServer} from '../support/fakeCardServer';
import {advanceTime, installFakeTimers, launchApp} from './runningApp';

installFakeTimers();

const CARD_COUNT = 300;
const SEED = 20_260_110;

/** The Park-Miller generator; returns values in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** A phone whose requests fail at random and whose app can be killed mid-write. */
async function createUnreliablePhone(random: () => number) {
  const server = new FakeCardServer();
  const device = createMemoryServices();
  const counts = {droppedRequests: 0, lostResponses: 0, restarts: 0};

  const waitForLatency = () =>
    new Promise(resolve => setTimeout(() => resolve(undefined), random() * 60));

  const fetchUnreliably: typeof fetch = async input => {
    await waitForLatency();
    if (random() < 0.1) {
      counts.droppedRequests += 1;
      throw new TypeError('Network request failed');
    }
    const response = await server.fetch(input);
    await waitForLatency();
    if (random() < 0.1) {
      counts.lostResponses += 1;
      throw new TypeError('Network request failed');
    }
    return response;
  };

  async function launchProcess() {
    let isKilled = false;
    // A killed process starts nothing, and never sees a pending result.
    function bindToProcess<Args extends unknown[], Result>(
      call: (...args: Args) => Promise<Result>,
    ) {
      const waitIfKilled = () => isKilled && new Promise(() => undefined);
      return async (...args: Args) => {
        await waitIfKilled();
        return call(...args).finally(waitIfKilled);
      };
    }
    const {storage, photoFiles} = device;
    const processDevice: MemoryServices = {
      ...device,
      storage: {
        ...storage,
        setItem: bindToProcess(storage.setItem),
        removeItem: bindToProcess(storage.removeItem),
      },
      photoFiles: {
        ...photoFiles,
        deleteFile: bindToProcess(photoFiles.deleteFile),
      },
    };
    const app = await launchApp({
      server,
      device: processDevice,
      fetchFn: bindToProcess(fetchUnreliably),
      isOnline: device.network.isOnline,
    });
    function kill() {
      isKilled = true;
      app.stop();
    }
    return {...app, kill};
  }

  const phone = {
    server,
    device,
    counts,
    app: await launchProcess(),
    async passTimeWithFaults() {
      await advanceTime(random() * 400);
      if (random() < 0.06) {
        phone.app.setOnline(!device.network.isOnline);
      }
      if (random() < 0.05) {
        counts.restarts += 1;
        phone.app.kill();
        phone.app = await launchProcess();
      }
    },
  };
  return phone;
}

it('loses and duplicates nothing of 300 cards through drops, lost responses and restarts', async () => {
  const random = createRandom(SEED);
  const phone = await createUnreliablePhone(random);
  const expectedCards = [];

  for (let index = 0; index < CARD_COUNT; index += 1) {
    const [front, back] = [`front-${index}`, `back-${index}`];
    await phone.app.store.dispatch(addShot(BATCH_ID, {uri: front}));
    await phone.passTimeWithFaults();
    const {dispatch} = phone.app.store;
    const {cardId} = (await dispatch(addShot(BATCH_ID, {uri: back})))!;
    for (const player of ['First draft', `Player ${index}`]) {
      await dispatch(queueCardEdits([{cardId, changes: {player}}]));
    }
    await phone.passTimeWithFaults();
    if (index % 10 === 0) {
      await phone.app.store.dispatch(queueCardDeletes([cardId], 0));
    } else {
      expectedCards.push([cardId, front, back, `Player ${index}`]);
    }
  }
  phone.app.setOnline(true);
  for (let round = 0; round < 2_000 && phone.app.getOutboxItems()[0]; round++) {
    await advanceTime(2_000);
  }

  const serverCards = phone.server.cards.map(card => [
    card.id,
    card.frontImageKey,
    card.backImageKey,
    card.player,
  ]);
  expect(serverCards.sort()).toEqual(expectedCards.sort());
  expect(phone.app.getOutboxItems()).toEqual([]);
  expect(phone.device.photoFiles.files.size).toBe(0);
  expect(Math.min(...Object.values(phone.counts))).toBeGreaterThan(10);
}, 180_000);
