import {act, screen, waitFor} from '@testing-library/react-native';
import type {Card, CardChanges} from '../../src/api/types';
import {CardDetailScreen} from '../../src/screens/card/CardDetailScreen';
import {BatchReviewScreen} from '../../src/screens/review/BatchReviewScreen';
import * as cardLabels from '../../src/utils/cardLabels';
import {pressControl, typeText} from '../card/renderCardDetail';
import {
  BATCH_ID,
  buildCard,
  createErrorResponse,
  installFakeTimers,
  renderScreen,
  StubServer,
} from '../support';

installFakeTimers();

async function renderBatchReview(...cards: Card[]) {
  const server = new StubServer(cards);
  server.on('PATCH /cards/:id', ({params, body}) => {
    const {markReady, priceCents, year} = body as CardChanges;
    return server.updateCard(params.id, {
      ...(priceCents && {priceCents}),
      ...(year && {year}),
      ...(markReady && {status: 'ready'}),
    });
  });
  const result = await renderScreen('BatchReview', BatchReviewScreen, {
    params: {batchId: BATCH_ID},
    otherScreens: {CardDetail: CardDetailScreen},
    server,
  });
  await screen.findByText('Asking value');
  return {
    ...result,
    getEdits: () =>
      server
        .getRequests('PATCH /cards/:id')
        .map(({params, body}) => [params.id, body]),
  };
}

function getPublishButton() {
  return screen.getByRole('button', {name: /^Publish selected/});
}

afterEach(() => jest.restoreAllMocks());

describe('publishing', () => {
  it('disables Publish for a card that needs review', async () => {
    await renderBatchReview(
      buildCard({status: 'needs_review', confidence: 0.4}),
    );

    await pressControl('Select Mateo Vargas', 'checkbox');

    expect(screen.getByText('Needs review · 40%')).toBeVisible();
    expect(getPublishButton()).toBeDisabled();
  });

  it('confirms only the ready cards that are selected', async () => {
    const selectedCard = buildCard({status: 'ready'});
    const {navigation} = await renderBatchReview(
      selectedCard,
      buildCard({status: 'ready', player: 'Derek Sato'}),
      buildCard({status: 'identified'}),
    );
    await pressControl('Select Derek Sato', 'checkbox');

    await pressControl('Publish selected (1)');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PublishConfirm',
      params: {cardIds: [selectedCard.id]},
    });
  });

  it('disables Publish while offline', async () => {
    const {setOnline} = await renderBatchReview(buildCard({status: 'ready'}));

    await setOnline(false);

    expect(getPublishButton()).toBeDisabled();
  });
});

describe('approving', () => {
  it('saves the identity and the price on the row with one tap', async () => {
    const card = buildCard();
    const {getEdits} = await renderBatchReview(card);

    await pressControl('Approve Mateo Vargas');

    await waitFor(() =>
      expect(getEdits()).toEqual([
        [
          card.id,
          expect.objectContaining({
            player: 'Mateo Vargas',
            parallel: 'Silver',
            condition: 'near_mint',
            format: 'fixed',
            priceCents: 1850,
            markReady: true,
          }),
        ],
      ]),
    );
  });

  it.each<[string, Partial<Card>]>([
    ['needs review', {status: 'needs_review'}],
    ['has no price', {priceCents: null}],
    ['has no set', {set: ''}],
  ])('is not offered for a card that %s', async (_description, overrides) => {
    await renderBatchReview(buildCard(overrides));

    expect(screen.queryByRole('button', {name: /^Approve/})).toBeNull();
  });

  it('shows why the server refused', async () => {
    const {server} = await renderBatchReview(buildCard());
    server.on(
      'PATCH /cards/:id',
      createErrorResponse(422, 'invalid_fields', 'Enter the set.'),
    );

    await pressControl('Approve Mateo Vargas');

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
    expect(screen.getAllByText('Enter the set.')).not.toHaveLength(0);
  });

  it('skips ready cards on Save and next', async () => {
    await renderBatchReview(
      buildCard(),
      buildCard({status: 'ready'}),
      buildCard(),
    );
    await pressControl('Review next');

    await pressControl('Save and next');

    expect(await screen.findByText('Card 3 of 3')).toBeVisible();
  });
});

it('opens the next card after one is deleted', async () => {
  await renderBatchReview(buildCard(), buildCard());
  await pressControl('Review next');
  await pressControl('More actions');

  await pressControl('Delete card');

  expect(await screen.findByText('Card 2 of 2')).toBeVisible();
});

describe('editing many cards', () => {
  it('sets the year on the chosen cards only', async () => {
    const chosenCard = buildCard({player: 'Derek Sato'});
    const {getEdits} = await renderBatchReview(
      buildCard({status: 'ready'}),
      chosenCard,
    );
    await pressControl('Edit many');
    await pressControl('Select Derek Sato', 'checkbox');
    await pressControl('Details');
    await typeText('Year', '2019');

    await pressControl('Apply to 1 card');

    await waitFor(() =>
      expect(getEdits()).toEqual([[chosenCard.id, {year: 2019}]]),
    );
  });

  it('restores the previous value on Undo', async () => {
    const card = buildCard();
    const {getEdits} = await renderBatchReview(card);
    await pressControl('Edit many');
    await pressControl('Select all');
    await pressControl('Details');
    await typeText('Year', '2019');
    await pressControl('Apply to 1 card');

    await pressControl('Undo');

    await waitFor(() =>
      expect(getEdits().at(-1)).toEqual([card.id, {year: 2023}]),
    );
  });

  it('leaves out a card that is still being identified', async () => {
    await renderBatchReview(buildCard(), buildCard({status: 'scanning'}));
    await pressControl('Edit many');

    await pressControl('Select all');

    expect(screen.getByText('1 selected')).toBeVisible();
  });
});

describe('rows', () => {
  it('sorts the cards that need attention first', async () => {
    await renderBatchReview(
      buildCard({player: 'Ready', status: 'ready'}),
      buildCard({player: 'Uncertain', status: 'needs_review'}),
    );
    await pressControl(/^Sort/);

    await pressControl('Needs attention', 'radio');
    await pressControl('Review next');

    expect(await screen.findByText('Card 1 of 2')).toBeVisible();
  });

  it('renders one row when one card is updated', async () => {
    const cards = [buildCard(), buildCard(), buildCard()];
    const {server, deviceServices} = await renderBatchReview(...cards);
    // Each render of a row calls getCardName once.
    const getCardName = jest.spyOn(cardLabels, 'getCardName');

    server.updateCard(cards[1].id, {player: 'Derek Sato'});
    act(() =>
      deviceServices.liveUpdates.emitChange({
        topic: 'cards',
        ids: [cards[1].id],
      }),
    );
    await screen.findByText('Derek Sato');

    expect(getCardName.mock.calls.map(([card]) => card.player)).toEqual([
      'Derek Sato',
    ]);
  });

  it('offers Inventory once every card is published', async () => {
    const {navigation} = await renderBatchReview(buildCard({status: 'listed'}));

    await pressControl('View in Inventory');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Home',
      params: {screen: 'Inventory'},
    });
  });

  it('mounts a fraction of a 500-card batch', async () => {
    await renderBatchReview(...Array.from({length: 500}, () => buildCard()));

    expect(screen.getAllByTestId('review-row').length).toBeLessThan(50);
  });
});
