import {AppState} from 'react-native';

import {addShot} from '../../src/store/captureActions';
import {cardsReceived} from '../../src/store/cardsSlice';
import {
  discardRejectedItem,
  queueCardDeletes,
  queueCardEdits,
  retryRejectedItem,
  undoCardDeletes,
  UNDO_WINDOW_MS,
} from '../../src/store/outbox/cardActions';
import {queuePhoto, queueSideSwap} from '../../src/store/outbox/photoActions';
import {MAX_CONCURRENT_ITEM_COUNT} from '../../src/store/outbox/processor';
import {BATCH_ID, buildCard} from '../support/factories';
import {FakeCardServer, INVALID_PHOTO} from '../support/fakeCardServer';
import {createErrorResponse} from '../support/stubServer';
import {
  advanceTime,
  installFakeTimers,
  launchApp,
  relaunchApp,
} from './runningApp';

installFakeTimers();

async function launchWithCard({isOnline = true, card = buildCard()} = {}) {
  const app = await launchApp({server: new FakeCardServer([card])});
  app.store.dispatch(cardsReceived([card]));
  app.setOnline(isOnline);
  const editCard = (changes: object) =>
    app.store.dispatch(queueCardEdits([{cardId: card.id, changes}]));
  return {...app, cardId: card.id, editCard};
}

describe('captures', () => {
  it('keeps the photos until the server has both sides', async () => {
    const app = await launchApp();
    app.server.on(
      'PUT /cards/:id/images/back',
      createErrorResponse(503, 'unavailable', 'Unavailable'),
    );

    await app.scanCard();
    await advanceTime();

    expect(app.device.photoFiles.files.size).toBe(2);
  });

  it('deletes the photos once the server has both sides', async () => {
    const app = await launchApp();

    await app.scanCard();
    await advanceTime();

    expect(app.server.getPhotoPairs()).toEqual([['front', 'back']]);
    expect(app.device.photoFiles.files.size).toBe(0);
  });

  it('does not send a front that has no back', async () => {
    const app = await launchApp();

    await app.store.dispatch(addShot(BATCH_ID, {uri: 'front'}));
    await advanceTime();

    expect(app.server.cards).toEqual([]);
  });

  it('sends an offline capture after a relaunch', async () => {
    const app = await launchApp({isOnline: false});
    await app.scanCard();

    await relaunchApp(app);
    await advanceTime();

    expect(app.server.getPhotoPairs()).toEqual([['front', 'back']]);
  });

  it('swaps the sides of a card that is still queued', async () => {
    const app = await launchApp({isOnline: false});
    const cardId = await app.scanCard();

    await app.store.dispatch(queueSideSwap(app.getCard(cardId)!));
    app.setOnline(true);
    await advanceTime();

    expect(app.server.getPhotoPairs()).toEqual([['back', 'front']]);
  });

  it('identifies an unreviewed card again after a retake', async () => {
    const app = await launchWithCard();

    await app.store.dispatch(queuePhoto(app.cardId, 'back', {uri: 'retake'}));
    await advanceTime();

    expect(app.server.getRequests('POST /cards/:id/identify')).toHaveLength(1);
  });

  it('keeps the seller’s corrections after a retake', async () => {
    const app = await launchWithCard({
      card: buildCard({isIdentityCustom: true}),
    });

    await app.store.dispatch(queuePhoto(app.cardId, 'back', {uri: 'retake'}));
    await advanceTime();

    expect(app.server.getRequests('PUT /cards/:id/images/back')).toHaveLength(
      1,
    );
    expect(app.server.getRequests('POST /cards/:id/identify')).toHaveLength(0);
  });

  it('deletes a stored photo that no item references at launch', async () => {
    const app = await launchApp({isOnline: false});
    await app.scanCard();
    await app.device.photoFiles.storePhoto({uri: 'orphan'});

    await relaunchApp(app, {isOnline: false});

    const contents = [...app.device.photoFiles.files.values()];
    expect(contents).toEqual(['front', 'back']);
  });
});

describe('retries', () => {
  async function launchWithUnreachableServer(cardCount: number) {
    const server = new FakeCardServer();
    const fetchFn = jest.fn(server.fetch);
    const app = await launchApp({server, fetchFn});
    server.isReachable = false;
    fetchFn.mockClear();
    for (let index = 0; index < cardCount; index += 1) {
      await app.scanCard();
    }
    return {...app, fetchFn};
  }

  it('tries only as many cards as it has slots while the server is down', async () => {
    const app = await launchWithUnreachableServer(20);

    await advanceTime(60_000);

    const urls = app.fetchFn.mock.calls.map(
      ([input]) => (input as Request).url,
    );
    expect(new Set(urls).size).toBe(MAX_CONCURRENT_ITEM_COUNT);
  });

  it('backs off between attempts', async () => {
    const app = await launchWithUnreachableServer(1);

    await advanceTime(60_000);

    expect(app.fetchFn.mock.calls.length).toBeLessThanOrEqual(8);
  });

  it('retries at once when the app returns to the foreground', async () => {
    const app = await launchWithUnreachableServer(1);
    await advanceTime(120_000);
    app.server.isReachable = true;

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    await advanceTime(0);

    expect(app.server.cards).toHaveLength(1);
  });

  it('rejects an item that keeps crashing the server', async () => {
    const app = await launchWithCard();
    app.server.on(
      'PATCH /cards/:id',
      createErrorResponse(500, 'server_error', 'Something went wrong.'),
    );

    await app.editCard({year: 2020});
    await advanceTime(120_000);

    expect(app.getOutboxItems()[0].rejection?.code).toBe('server_error');
  });
});

describe('rejections', () => {
  it('reports the reason and the side, and sends the other cards', async () => {
    const app = await launchApp();

    const cardId = await app.scanCard('front', INVALID_PHOTO);
    await app.scanCard('next front', 'next back');
    await advanceTime();

    expect(app.getCard(cardId)?.rejectedItem?.rejection).toEqual({
      code: 'invalid_image',
      message: 'That isn’t a photo.',
      side: 'back',
    });
    expect(app.server.getPhotoPairs()[1]).toEqual(['next front', 'next back']);
  });

  it('completes a rejected capture with a retake', async () => {
    const app = await launchApp();
    const cardId = await app.scanCard(INVALID_PHOTO, 'back');
    await advanceTime();

    await app.store.dispatch(queuePhoto(cardId, 'front', {uri: 'retake'}));
    await advanceTime();

    expect(app.server.getPhotoPairs()).toEqual([['retake', 'back']]);
  });

  it('keeps a retake that follows a swap of a rejected capture', async () => {
    const app = await launchApp();
    app.server.on(
      'PUT /cards/:id',
      createErrorResponse(409, 'batch_full', 'Full'),
    );
    const cardId = await app.scanCard();
    await advanceTime();
    const server = new FakeCardServer();
    app.setOnline(false);
    await app.store.dispatch(queueSideSwap(app.getCard(cardId)!));

    await app.store.dispatch(queuePhoto(cardId, 'back', {uri: 'retake'}));
    await relaunchApp({...app, server});
    await advanceTime();

    expect(server.getPhotoPairs()).toEqual([['back', 'retake']]);
  });

  it('deletes the incomplete card when a capture is discarded', async () => {
    const app = await launchApp();
    await app.scanCard(INVALID_PHOTO, 'back');
    await advanceTime();

    await app.store.dispatch(discardRejectedItem(app.getOutboxItems()[0]));
    await advanceTime();

    expect(app.server.cards).toEqual([]);
  });

  it('rejects a capture whose file has disappeared', async () => {
    const app = await launchApp({isOnline: false});
    await app.scanCard();
    app.device.photoFiles.files.clear();

    app.setOnline(true);
    await advanceTime();

    expect(app.getOutboxItems()[0].rejection?.code).toBe('photo_missing');
  });

  it('sends a rejected item again on retry', async () => {
    const app = await launchWithCard();
    app.server.updateCard(app.cardId, {status: 'publishing'});
    await app.editCard({year: 2020});
    await advanceTime();
    app.server.updateCard(app.cardId, {status: 'failed'});

    await app.store.dispatch(retryRejectedItem(app.getOutboxItems()[0]));
    await advanceTime();

    expect(app.server.findCard(app.cardId)?.year).toBe(2020);
  });
});

describe('edits', () => {
  it('shows a queued edit with its derived title and shipping', async () => {
    const app = await launchWithCard({isOnline: false});

    await app.editCard({year: 2020, priceCents: 4500});

    expect(app.getCard(app.cardId)).toMatchObject({
      title: '2020 Apex Chrome Mateo Vargas Silver #27 Near Mint',
      shippingMethod: 'ground',
      hasQueuedWrites: true,
    });
  });

  it('sends the edits of one card in order', async () => {
    const app = await launchWithCard({isOnline: false});
    await app.editCard({year: 2020});
    await app.editCard({year: 2021});

    app.setOnline(true);
    await advanceTime();

    const requests = app.server.getRequests('PATCH /cards/:id');
    expect(requests.map(({body}) => body)).toEqual([
      {year: 2020},
      {year: 2021},
    ]);
  });

  it('does not show a stale edit on a card that has since been listed', async () => {
    const app = await launchWithCard({isOnline: false});
    await app.editCard({priceCents: 99});

    const listedCard = app.server.updateCard(app.cardId, {status: 'listed'})!;
    app.store.dispatch(cardsReceived([listedCard]));

    expect(app.getCard(app.cardId)?.priceCents).toBe(listedCard.priceCents);
  });

  it('rejects and queues nothing when storage fails', async () => {
    const app = await launchWithCard();
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error());

    await expect(app.editCard({year: 2020})).rejects.toThrow();

    expect(app.getOutboxItems()).toEqual([]);
  });
});

describe('deletes', () => {
  it('hides the card at once and sends the delete after the undo window', async () => {
    const app = await launchWithCard();

    await app.store.dispatch(queueCardDeletes([app.cardId], UNDO_WINDOW_MS));
    expect(app.getCard(app.cardId)).toBeUndefined();
    await advanceTime(UNDO_WINDOW_MS + 1_000);

    const [request] = app.server.getRequests('DELETE /cards/:id');
    expect(request.query.get('draftOnly')).toBe('true');
  });

  it('keeps the card when the delete is undone', async () => {
    const app = await launchWithCard();
    await app.store.dispatch(queueCardDeletes([app.cardId], UNDO_WINDOW_MS));
    await advanceTime(UNDO_WINDOW_MS - 1_000);

    await app.store.dispatch(undoCardDeletes([app.cardId]));
    await advanceTime(UNDO_WINDOW_MS);

    expect(app.server.cards).toHaveLength(1);
    expect(app.getCard(app.cardId)).toBeDefined();
  });

  it('never uploads a card that was deleted while offline', async () => {
    const app = await launchApp({isOnline: false});
    const cardId = await app.scanCard();
    await app.store.dispatch(queueCardDeletes([cardId], 0));

    app.setOnline(true);
    await advanceTime();

    expect(app.server.getRequests('PUT /cards/:id')).toEqual([]);
    expect(app.getOutboxItems()).toEqual([]);
  });

  it('drops a capture whose card was deleted on another phone', async () => {
    const app = await launchApp({isOnline: false});
    app.server.deleteCard(await app.scanCard());

    app.setOnline(true);
    await advanceTime();

    expect(app.getOutboxItems()).toEqual([]);
  });
});
