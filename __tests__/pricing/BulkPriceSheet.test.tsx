import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import React from 'react';

import {BulkPriceSheet} from '../../src/screens/pricing/BulkPriceSheet';
import {buildCard, renderScreen, StubServer} from '../support';

const fixedCard = buildCard({
  id: 'fixed',
  priceCents: 2000,
  isPriceCustom: false,
});
const auctionCard = buildCard({id: 'auction', format: 'auction'});

function SheetScreen() {
  return (
    <BulkPriceSheet
      isVisible
      cardIds={['fixed', 'auction']}
      onDismiss={jest.fn()}
    />
  );
}

async function renderSheet() {
  const server = new StubServer([fixedCard, auctionCard])
    .on('POST /bulk-prices', {prices: [{cardId: 'fixed', priceCents: 2100}]})
    .on('PATCH /cards/:id', fixedCard);
  const result = await renderScreen('BatchReview', SheetScreen, {server});
  await screen.findByText('Edit 2 cards');
  return result;
}

function getEdits(server: StubServer) {
  return server
    .getRequests('PATCH /cards/:id')
    .map(({params, body}) => [params.id, body]);
}

it('sends the percentage and floor, and previews the new total', async () => {
  const {server} = await renderSheet();

  fireEvent.press(screen.getByText('From median'));
  fireEvent.press(screen.getByLabelText('Increase price'));
  fireEvent.changeText(screen.getByLabelText('Never below'), '2');

  expect(await screen.findByText(/\$20.00 to \$21.00/)).toBeOnTheScreen();
  expect(server.getRequests('POST /bulk-prices').at(-1)?.body).toMatchObject({
    basis: 'median',
    adjustmentPercent: 5,
    floorCents: 200,
  });
});

it('edits only the cards that the rule prices', async () => {
  const {server} = await renderSheet();

  fireEvent.press(screen.getByText('From median'));
  fireEvent.press(await screen.findByText('Apply to 1 card'));

  await waitFor(() =>
    expect(getEdits(server)).toEqual([['fixed', {priceCents: 2100}]]),
  );
});

it('returns a suggested price to suggested on Undo', async () => {
  const {server} = await renderSheet();
  fireEvent.press(screen.getByText('From median'));
  fireEvent.press(await screen.findByText('Apply to 1 card'));

  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(() =>
    expect(getEdits(server)[1]).toMatchObject(['fixed', {priceCents: null}]),
  );
});

it('does not promote an auction', async () => {
  const {server} = await renderSheet();

  fireEvent.press(screen.getByText('Promote'));
  fireEvent.press(screen.getByText('Apply to 1 card'));

  await waitFor(() =>
    expect(getEdits(server)).toEqual([
      ['fixed', {promote: true, promoteRate: 4}],
    ]),
  );
});

it('cannot apply a price rule offline', async () => {
  const {setOnline} = await renderSheet();
  await setOnline(false);

  fireEvent.press(screen.getByText('From median'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Apply'})).toBeDisabled();
});
