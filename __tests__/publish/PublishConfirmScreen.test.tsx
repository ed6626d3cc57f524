import {act, screen} from '@testing-library/react-native';

import type {PublishRequest, PublishSelection} from '../../src/api/generated';
import type {PublishPreview} from '../../src/api/listingQueries';
import type {Card} from '../../src/api/types';
import {PublishConfirmScreen} from '../../src/screens/publish/PublishConfirmScreen';
import {PublishProgressScreen} from '../../src/screens/publish/PublishProgressScreen';
import {buildConnection} from '../connect/factories';
import {
  buildCard,
  createErrorResponse,
  renderScreen,
  StubServer,
} from '../support';
import {buildPreview, buildProgress} from './factories';
import {pressEnabled} from './support';

const PUBLISH_ROUTE = 'POST /listings/publish';

const NOT_CONNECTED: Partial<PublishPreview> = {
  connection: buildConnection('disconnected'),
  accountBlocker: {code: 'not_connected', message: 'Connect eBay.'},
};

function buildReadyCard(overrides: Partial<Card> = {}): Card {
  return buildCard({status: 'ready', ...overrides});
}

function stubPreview(server: StubServer, overrides?: Partial<PublishPreview>) {
  server.on('POST /listings/preview', ({body}) => {
    const {cardIds} = body as PublishSelection;
    const cards = server.cards.filter(card => cardIds.includes(card.id));
    return buildPreview(cards, overrides);
  });
}

async function renderPublishConfirm(
  cards: Card[],
  previewOverrides?: Partial<PublishPreview>,
) {
  const server = new StubServer(cards);
  stubPreview(server, previewOverrides);
  server.on('PATCH /cards/:id', ({params, body}) =>
    server.updateCard(params.id, body as Partial<Card>),
  );
  server.on(PUBLISH_ROUTE, ({body}) => {
    const {cards: versions} = body as PublishRequest;
    const progress = buildProgress(...versions.map(({cardId}) => ({cardId})));
    server.on('GET /listings/progress', progress);
    return progress;
  });
  const result = await renderScreen('PublishConfirm', PublishConfirmScreen, {
    params: {cardIds: cards.map(card => card.id)},
    otherScreens: {PublishProgress: PublishProgressScreen},
    server,
  });
  await screen.findAllByText(/You keep about|Can’t be published/);
  return {
    ...result,
    getPublishRequests: () =>
      server.getRequests(PUBLISH_ROUTE).map(request => request.body),
  };
}

describe('with a connected account', () => {
  it('shows the count, the asking value and the estimated net', async () => {
    await renderPublishConfirm([buildReadyCard(), buildReadyCard()]);

    expect(screen.getByText('2 cards · $37.00')).toBeVisible();
    expect(screen.getByText('on your eBay account harbor_cards')).toBeVisible();
    expect(screen.getByText('−$6.40')).toBeVisible();
    expect(screen.getByText('$31.46')).toBeVisible();
  });

  it('publishes two ready cards and shows both as live', async () => {
    await renderPublishConfirm([buildReadyCard(), buildReadyCard()]);

    await pressEnabled('Publish 2 listings');

    expect(await screen.findByText('2 listings are live')).toBeVisible();
    expect(screen.getAllByText('View on eBay')).toHaveLength(2);
  });

  it('sends the versions and the terms that were shown', async () => {
    const card = buildReadyCard({version: 7});
    const {getPublishRequests} = await renderPublishConfirm([card]);

    await pressEnabled('Publish 1 listing');

    expect(getPublishRequests()).toEqual([
      {cards: [{cardId: card.id, version: 7}], termsVersion: 'terms-1'},
    ]);
  });

  it('disables Publish while the request is running', async () => {
    const {server} = await renderPublishConfirm([buildReadyCard()]);
    server.on(PUBLISH_ROUTE, () => new Promise(() => undefined));

    await pressEnabled('Publish 1 listing');

    expect(
      await screen.findByRole('button', {
        name: 'Publish 1 listing',
        disabled: true,
      }),
    ).toBeBusy();
  });

  it('shows the new price after a card changed on another phone', async () => {
    const card = buildReadyCard();
    const {server} = await renderPublishConfirm([card]);
    server.updateCard(card.id, {priceCents: 999});
    server.on(
      PUBLISH_ROUTE,
      createErrorResponse(409, 'version_conflict', 'This card just changed.'),
    );

    await pressEnabled('Publish 1 listing');

    expect(await screen.findByText('1 card · $9.99')).toBeVisible();
    expect(screen.getByText('This card just changed.')).toBeVisible();
  });

  it('disables Publish offline, with the reason', async () => {
    const {setOnline} = await renderPublishConfirm([buildReadyCard()]);

    await setOnline(false);

    expect(screen.getByText(/^Go online to publish/)).toBeVisible();
    expect(screen.getByRole('button', {name: /^Publish 1/})).toBeDisabled();
  });
});

describe('without a connected account', () => {
  it('opens Connect Account and publishes nothing', async () => {
    const {navigation, getPublishRequests} = await renderPublishConfirm(
      [buildReadyCard(), buildReadyCard()],
      NOT_CONNECTED,
    );

    await pressEnabled('Connect eBay to publish');

    expect(navigation.getCurrentRoute()?.name).toBe('ConnectAccount');
    expect(getPublishRequests()).toEqual([]);
  });

  it('asks for confirmation again once connected', async () => {
    const {server, deviceServices, getPublishRequests} =
      await renderPublishConfirm([buildReadyCard()], NOT_CONNECTED);

    stubPreview(server);
    act(() => deviceServices.liveUpdates.emitChange({topic: 'me', ids: []}));

    expect(
      await screen.findByRole('button', {name: 'Publish 1 listing'}),
    ).toBeEnabled();
    expect(getPublishRequests()).toEqual([]);
  });

  it('explains that the operator has not set publishing up', async () => {
    await renderPublishConfirm([buildReadyCard()], {
      connection: buildConnection('not_configured'),
      accountBlocker: {code: 'publishing_not_set_up', message: 'Not set up.'},
    });

    expect(screen.getByText('Publishing isn’t available yet')).toBeVisible();
    expect(screen.getByRole('button', {name: /^Publish 1/})).toBeDisabled();
  });
});

describe('with blocked cards', () => {
  it('leaves a blocked card out of the request', async () => {
    const card = buildReadyCard();
    const {getPublishRequests} = await renderPublishConfirm([
      buildReadyCard({sport: null}),
      card,
    ]);

    await pressEnabled('Publish 1 listing');

    expect(getPublishRequests()).toMatchObject([{cards: [{cardId: card.id}]}]);
  });

  it('includes the cards once their sport is chosen', async () => {
    await renderPublishConfirm([
      buildReadyCard({sport: null, title: 'First'}),
      buildReadyCard({sport: null, title: 'Second'}),
    ]);

    await pressEnabled('Fix both: First');
    await pressEnabled('Hockey', 'radio');

    expect(
      await screen.findByRole('button', {name: 'Publish 2 listings'}),
    ).toBeEnabled();
  });

  it('waits for a queued write before anything can be published', async () => {
    const {server} = await renderPublishConfirm([
      buildReadyCard({sport: null}),
      buildReadyCard(),
    ]);
    server.on('PATCH /cards/:id', () => new Promise(() => undefined));

    await pressEnabled(/^Choose sport/);
    await pressEnabled('Hockey', 'radio');

    expect(await screen.findByText(/^Saving your changes/)).toBeVisible();
    expect(screen.getByRole('button', {name: /^Publish 1/})).toBeDisabled();
  });
});
