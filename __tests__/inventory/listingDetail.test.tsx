import {screen, waitFor} from '@testing-library/react-native';

import type {ListingDetail} from '../../src/api/generated';
import type {Card} from '../../src/api/types';
import {EditListingScreen} from '../../src/screens/inventory/listing/EditListingScreen';
import {ListingDetailScreen} from '../../src/screens/inventory/listing/ListingDetailScreen';
import {typeText} from '../card/renderCardDetail';
import {buildSale} from '../dashboard/factories';
import {buildListedCard, buildListing, LISTING_URL} from '../publish/factories';
import {confirmDialog, pressEnabled} from '../publish/support';
import {
  buildBatch,
  createErrorResponse,
  renderScreen,
  StubServer,
} from '../support';

const REVISE_ROUTE = 'PATCH /cards/:id/listing';

async function renderListing(card: Card, listing?: Partial<ListingDetail>) {
  const server = new StubServer([card])
    .on('GET /cards/:id/listing', buildListing(listing))
    .on('GET /batches/:id', buildBatch({storageLabel: 'Box 3'}))
    .on('GET /sales', {sales: [buildSale({id: 'sale-1'})], nextCursor: null});
  server.on(REVISE_ROUTE, ({body}) =>
    server.updateCard(card.id, {
      ...(body as Partial<Card>),
      suggestedLivePriceCents: null,
    }),
  );
  const result = await renderScreen('ListingDetail', ListingDetailScreen, {
    params: {cardId: card.id},
    otherScreens: {EditListing: EditListingScreen},
    server,
  });
  await screen.findByText('Envelope · $1.25');
  return {
    ...result,
    getRevisions: () => server.getRequests(REVISE_ROUTE).map(({body}) => body),
  };
}

describe('a live listing', () => {
  it('opens on eBay', async () => {
    const {deviceServices} = await renderListing(buildListedCard());

    await pressEnabled('View on eBay');

    expect(deviceServices.links.openedUrls).toEqual([LISTING_URL]);
  });

  it('shows where the card is stored', async () => {
    await renderListing(buildListedCard({scanIndex: 11}));

    expect(
      await screen.findByText('Box 3 · Card 12 in the stack'),
    ).toBeVisible();
  });

  it('says why its promotion failed', async () => {
    const listingNotice = 'Listed, but not promoted. Ads are unavailable.';

    await renderListing(buildListedCard({promote: true, listingNotice}));

    expect(screen.getByText(listingNotice)).toBeVisible();
    expect(screen.getByText('Not promoted')).toBeVisible();
  });

  it('reprices to the median with one tap', async () => {
    const {getRevisions} = await renderListing(
      buildListedCard({suggestedLivePriceCents: 1200}),
    );

    await pressEnabled('Reprice to $12.00');

    expect(getRevisions()).toEqual([{priceCents: 1200}]);
    expect(await screen.findByText('$12.00')).toBeVisible();
  });

  it('stays when deleting fails to end it', async () => {
    const {server, navigation} = await renderListing(buildListedCard());
    server.on(
      'DELETE /cards/:id',
      createErrorResponse(422, 'refused', 'eBay refused to end it.'),
    );

    await pressEnabled('Delete card');
    await confirmDialog('Delete this card?', 'Delete card');

    expect(await screen.findByText(/eBay refused/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail');
  });

  it('closes once the card is deleted', async () => {
    const {server, navigation} = await renderListing(buildListedCard());
    server.on('DELETE /cards/:id', null);

    await pressEnabled('Delete card');
    await confirmDialog('Delete this card?', 'Delete card');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Home'),
    );
  });
});

describe('promoting a listing', () => {
  const PROMOTE_ROUTE = 'POST /cards/:id/listing/promote';

  it('sends the chosen rate', async () => {
    const card = buildListedCard({promoteRate: 4});
    const {server} = await renderListing(card);
    server.on(PROMOTE_ROUTE, card);
    await pressEnabled(/^Promote, /);

    await pressEnabled('Increase ad rate');
    await pressEnabled('Promote at 5%');

    expect(await screen.findByText('Promoted at 5%.')).toBeOnTheScreen();
    expect(server.getRequests(PROMOTE_ROUTE)).toMatchObject([
      {body: {promoteRate: 5}},
    ]);
  });

  it('retries a failed promotion at its rate', async () => {
    await renderListing(buildListedCard({promote: true, promoteRate: 7}));

    await pressEnabled(/^Retry promotion/);

    expect(screen.getByRole('button', {name: 'Promote at 7%'})).toBeEnabled();
  });

  it('gives the reason when eBay refuses', async () => {
    const {server} = await renderListing(buildListedCard({promoteRate: 4}));
    server.on(
      PROMOTE_ROUTE,
      createErrorResponse(422, 'refused', 'Ads are unavailable.'),
    );
    await pressEnabled(/^Promote, /);

    await pressEnabled('Promote at 4%');

    expect(await screen.findByText('Ads are unavailable.')).toBeVisible();
  });

  it('is not offered when the listing cannot be promoted', async () => {
    await renderListing(buildListedCard(), {canPromote: false});

    expect(screen.queryByRole('button', {name: /^Promote/})).toBeNull();
  });
});

describe('changing a listing', () => {
  it('shows that shipping follows the price', async () => {
    await renderListing(buildListedCard());
    await pressEnabled('Change title or price');

    await typeText('Price', '45');

    expect(screen.getByText(/^Shipping changes to Ground/)).toBeVisible();
  });

  it('sends only the field that changed', async () => {
    const {getRevisions} = await renderListing(buildListedCard());
    await pressEnabled('Change title or price');

    await typeText('Title', ' A better title ');
    await pressEnabled('Update on eBay');

    expect(getRevisions()).toEqual([{title: 'A better title'}]);
  });

  it('refuses a price below 99 cents', async () => {
    const {getRevisions} = await renderListing(buildListedCard());
    await pressEnabled('Change title or price');

    await typeText('Price', '0.50');
    await pressEnabled('Update on eBay');

    expect(await screen.findByText(/^Enter a price from/)).toBeVisible();
    expect(getRevisions()).toEqual([]);
  });

  it('keeps the input when eBay refuses the change', async () => {
    const {server} = await renderListing(buildListedCard());
    server.on(
      REVISE_ROUTE,
      createErrorResponse(422, 'refused', 'It has bids.'),
    );
    await pressEnabled('Change title or price');

    await typeText('Price', '15');
    await pressEnabled('Update on eBay');

    expect(await screen.findByText('It has bids.')).toBeVisible();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('15');
  });
});

describe('a closed listing', () => {
  const ENDED = {state: 'ended', canEnd: false, canRelist: true} as const;

  it('links a sold card to its sale', async () => {
    const {navigation} = await renderListing(buildListedCard({status: 'sold'}));

    await pressEnabled(/sold for/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SaleDetail',
      params: {saleId: 'sale-1'},
    });
  });

  it('does not relist an auction that was won', async () => {
    await renderListing(buildListedCard({status: 'ended'}), {
      ...ENDED,
      state: 'won',
      canRelist: false,
    });

    expect(screen.getByRole('button', {name: 'Relist'})).toBeDisabled();
  });

  it('reopens an ended card in Card Detail', async () => {
    const card = buildListedCard({status: 'ended'});
    const {server, navigation} = await renderListing(card, ENDED);
    server.on('POST /listings/reopen', () => {
      server.updateCard(card.id, {status: 'ready', tab: 'ready'});
      return {acceptedCount: 1, skippedCount: 0};
    });

    await pressEnabled('Edit first');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('CardDetail'),
    );
  });
});
