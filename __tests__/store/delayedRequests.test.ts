import {REQUEST_TIMEOUT_MS} from '../../src/api/baseQuery';
import {cardsReceived} from '../../src/store/cardsSlice';
import {queueCardEdits} from '../../src/store/outbox/cardActions';
import {queuePhoto} from '../../src/store/outbox/photoActions';
import {buildCard} from '../support/factories';
import {FakeCardServer} from '../support/fakeCardServer';
import {
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
} from './runningApp';

installFakeTimers();

/** The first request with `method` reaches the server only on `deliverRequest`. */
async function launchWithDelayedRequest(method: string) {
  const card = buildCard();
  const server = new FakeCardServer([card]);
  let delayedRequest: Request | undefined;
  const fetchFn: typeof fetch = async input => {
    const request = input as Request;
    if (request.method !== method || delayedRequest) {
      return server.fetch(request);
    }
    delayedRequest = request;
    return new Promise((_resolve, reject) =>
      request.signal.addEventListener('abort', () =>
        reject(new Error('Request aborted')),
      ),
    );
  };
  const app = await launchApp({server, fetchFn});
  app.store.dispatch(cardsReceived([card]));
  const deliverRequest = () => server.fetch(delayedRequest!);
  return {app, cardId: card.id, deliverRequest};
}

it('keeps a later edit when a timed-out edit arrives after it', async () => {
  const {app, cardId, deliverRequest} = await launchWithDelayedRequest('PATCH');
  for (const player of ['First', 'Second']) {
    await app.store.dispatch(queueCardEdits([{cardId, changes: {player}}]));
  }
  await advanceTime(2 * REQUEST_TIMEOUT_MS);

  await deliverRequest();

  expect(app.server.findCard(cardId)?.player).toBe('Second');
});

it('keeps a later retake when an upload from before a relaunch arrives after it', async () => {
  const {app, cardId, deliverRequest} = await launchWithDelayedRequest('PUT');
  for (const uri of ['first', 'second']) {
    await app.store.dispatch(queuePhoto(cardId, 'back', {uri}));
  }
  await advanceTime();
  await relaunchApp(app);
  await advanceTime();

  await deliverRequest();

  expect(app.server.findCard(cardId)?.backImageKey).toBe('second');
});
