import {screen} from '@testing-library/react-native';

import type {Card, InventoryTab} from '../../src/api/types';
import {InventoryScreen} from '../../src/screens/inventory/InventoryScreen';
import {TABS} from '../../src/screens/inventory/tabs';
import {buildProgress} from '../publish/factories';
import {
  buildUser,
  renderScreen,
  StubServer,
  type RenderOptions,
  type StubRequest,
} from '../support';

const PAGE_SIZE = 100;

/** A connected seller's server, which searches by player and pages by offset. */
export function createInventoryServer(cards: Card[]): StubServer {
  const server = new StubServer(cards);
  const findCards = ({query}: StubRequest, tab: string | null) =>
    server.cards.filter(
      card =>
        card.tab === tab &&
        card.player.toLowerCase().includes(query.get('q') ?? ''),
    );
  return server
    .on('GET /me', buildUser({marketplaceConnected: true}))
    .on('GET /listings/progress', buildProgress())
    .on('POST /sales/sync', {newSaleCount: 0})
    .on('GET /cards', request => {
      const matches = findCards(request, request.query.get('tab'));
      const start = Number(request.query.get('cursor'));
      const end = start + Number(request.query.get('limit') ?? PAGE_SIZE);
      return {
        cards: matches.slice(start, end),
        nextCursor: end < matches.length ? String(end) : null,
      };
    })
    .on('GET /cards/summary', request =>
      Object.fromEntries(
        TABS.map(tab => {
          const matches = findCards(request, tab);
          const valueCents = matches.reduce(
            (sum, card) => sum + (card.priceCents ?? 0),
            0,
          );
          return [tab, {count: matches.length, valueCents}];
        }),
      ),
    );
}

export function renderInventory(
  cards: Card[],
  {tab, ...options}: RenderOptions & {tab?: InventoryTab} = {},
) {
  return renderScreen('Inventory', InventoryScreen, {
    params: {tab},
    server: createInventoryServer(cards),
    ...options,
  });
}

export function findRow(player: string) {
  return screen.findByRole('button', {name: new RegExp(`^${player}, `)});
}
