import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Card} from '../../src/api/types';
import {CardDetailScreen} from '../../src/screens/card/CardDetailScreen';
import {renderScreen, StubServer} from '../support';

/** Opens the first of `cards`. Edits stay queued, so the server's cards are fixed. */
export async function renderCardDetail(...cards: Card[]) {
  const server = new StubServer(cards).on(
    'PATCH /cards/:id',
    () => new Promise(() => undefined),
  );
  const result = await renderScreen('CardDetail', CardDetailScreen, {
    params: {cardId: cards[0].id, reviewCardIds: cards.map(card => card.id)},
    server,
  });
  await screen.findByLabelText('Title');
  return {
    ...result,
    getEdits: () =>
      server.getRequests('PATCH /cards/:id').map(request => request.body),
  };
}

export async function typeText(label: string, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
}
