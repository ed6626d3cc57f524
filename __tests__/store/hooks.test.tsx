import {act, screen, waitFor} from '@testing-library/react-native';
import React, {memo} from 'react';
import {Text} from 'react-native';

import {useCardActions} from '../../src/hooks/useCardActions';
import {useCachedCard, useCard} from '../../src/hooks/useCards';
import {
  useInventoryList,
  useInventorySummary,
} from '../../src/hooks/useInventory';
import {buildCard, renderWithProviders, StubServer} from '../support';

async function renderHookWithProviders<Result>(
  useHook: () => Result,
  server: StubServer,
) {
  const result = {} as {current: Result};
  function HookProbe() {
    result.current = useHook();
    return null;
  }
  return {result, ...(await renderWithProviders(<HookProbe />, {server}))};
}

it('renders one row when one of 10,000 cards changes', async () => {
  const cards = Array.from({length: 10_000}, () => buildCard());
  const renderedIds: string[] = [];
  const Row = memo(function RowContent({cardId}: {cardId: string}) {
    renderedIds.push(cardId);
    return <Text>{useCachedCard(cardId)?.title}</Text>;
  });
  function List() {
    const {cardIds} = useInventoryList({tab: 'draft', sort: 'player'});
    return cardIds.slice(0, 30).map(id => <Row key={id} cardId={id} />);
  }
  const {server, deviceServices} = await renderWithProviders(<List />, {
    server: new StubServer(cards),
  });
  await screen.findAllByText(cards[0].title);
  renderedIds.length = 0;

  server.updateCard(cards[7].id, {title: 'Changed'});
  deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [cards[7].id]});
  await waitFor(() => expect(server.getRequests('GET /cards')).toHaveLength(2));
  await screen.findByText('Changed');

  expect(renderedIds).toEqual([cards[7].id]);
});

it('moves a card approved offline to the Ready tab and its count', async () => {
  const card = buildCard();
  const empty = {count: 0, valueCents: 0};
  const server = new StubServer([card]).on('GET /cards/summary', {
    draft: {count: 1, valueCents: card.priceCents},
    ready: empty,
  });
  const {result, setOnline} = await renderHookWithProviders(
    () => ({
      draftIds: useInventoryList({tab: 'draft'}).cardIds,
      readyIds: useInventoryList({tab: 'ready'}).cardIds,
      summary: useInventorySummary(),
      actions: useCardActions(),
    }),
    server,
  );
  await waitFor(() => expect(result.current.summary).toBeDefined());
  await setOnline(false);

  await act(() => result.current.actions.editCard(card.id, {markReady: true}));

  expect(result.current).toMatchObject({
    draftIds: [],
    readyIds: [card.id],
    summary: {draft: empty, ready: {count: 1}},
  });
});

it('leaves an edited card on its unloaded page', async () => {
  const [first, second] = [buildCard(), buildCard()];
  const server = new StubServer([first, second]).on('GET /cards', {
    cards: [first],
    nextCursor: 'next',
  });
  const {result, setOnline} = await renderHookWithProviders(
    () => ({
      cardIds: useInventoryList({tab: 'draft'}).cardIds,
      secondCard: useCard(second.id).card,
      actions: useCardActions(),
    }),
    server,
  );
  await waitFor(() => expect(result.current.secondCard).toBeDefined());
  await setOnline(false);

  await act(() =>
    result.current.actions.editCard(second.id, {priceCents: 500}),
  );

  expect(result.current.cardIds).toEqual([first.id]);
});

describe('an inventory of two pages', () => {
  async function renderFirstPage() {
    const [first, second] = [buildCard(), buildCard()];
    const server = new StubServer([first, second]).on('GET /cards', ({query}) =>
      query.has('cursor')
        ? {cards: [second], nextCursor: null}
        : {cards: [first], nextCursor: 'next'},
    );
    const app = await renderHookWithProviders(
      () => useInventoryList({tab: 'draft'}),
      server,
    );
    await waitFor(() => expect(app.result.current.hasMore).toBe(true));
    return {...app, first, second};
  }

  it('appends the next page', async () => {
    const {result, first, second} = await renderFirstPage();

    act(() => result.current.loadMore());

    await waitFor(() =>
      expect(result.current.cardIds).toEqual([first.id, second.id]),
    );
  });

  it('loads the next page when every loaded card is deleted', async () => {
    const {result, server, deviceServices, first, second} =
      await renderFirstPage();
    server.cards = [second];

    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [first.id]});

    await waitFor(() => expect(result.current.cardIds).toEqual([second.id]));
  });
});

it('reports an unknown card as neither loading nor failed', async () => {
  const {result} = await renderHookWithProviders(
    () => useCard('unknown'),
    new StubServer(),
  );

  await waitFor(() => expect(result.current.isLoading).toBe(false));

  expect(result.current).toMatchObject({card: undefined, error: undefined});
});
