import {act, fireEvent, screen} from '@testing-library/react-native';
import React from 'react';

import type {CardComps} from '../../src/api/generated';
import {useCard} from '../../src/hooks/useCards';
import {CompsPanel} from '../../src/screens/pricing/CompsPanel';
import {buildCard, renderScreen, StubServer} from '../support';
import {buildComps, buildEmptyComps} from '../support/pricingFactories';

const CARD_ID = 'card-1';

function PanelScreen() {
  useCard(CARD_ID);
  return <CompsPanel cardId={CARD_ID} format="auction" />;
}

function renderPanel(comps?: CardComps) {
  const server = new StubServer([
    buildCard({id: CARD_ID, compsStatus: 'available'}),
  ]);
  if (comps) {
    server.on('GET /comps', comps);
  }
  return renderScreen('CardDetail', PanelScreen, {server});
}

it('shows the low, median and high', async () => {
  await renderPanel(buildComps(CARD_ID));

  expect(await screen.findByText('$18.50')).toBeOnTheScreen();
  expect(screen.getByText('$13.00')).toBeOnTheScreen();
  expect(screen.getByText('$24.99')).toBeOnTheScreen();
});

it('opens Comps with the format of the unsaved form', async () => {
  const {navigation} = await renderPanel(buildComps(CARD_ID));

  fireEvent.press(await screen.findByText('14 sales · 90 days'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Comps',
    params: {cardId: CARD_ID, format: 'auction'},
  });
});

it('offers to add sales when there are none', async () => {
  await renderPanel(buildEmptyComps(CARD_ID));

  expect(await screen.findByText('Add sales')).toBeOnTheScreen();
});

it('does not report an unavailable source as no sales', async () => {
  await renderPanel(buildEmptyComps(CARD_ID, {sourceStatus: 'unavailable'}));

  expect(await screen.findByText('Source unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/No sales/)).toBeNull();
});

it('shows "You\'re offline" when nothing is cached', async () => {
  const {setOnline} = await renderPanel();

  await setOnline(false);

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('refreshes when the server reports new comps', async () => {
  const {server, deviceServices} = await renderPanel(buildEmptyComps(CARD_ID));
  await screen.findByText('Add sales');
  server.on('GET /comps', buildComps(CARD_ID));

  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'comps', ids: [CARD_ID]}),
  );

  expect(await screen.findByText('$18.50')).toBeOnTheScreen();
});

it('hides the sales of the previous identity after a correction', async () => {
  const {server, deviceServices} = await renderPanel(buildComps(CARD_ID));
  await screen.findByText('$18.50');
  server.updateCard(CARD_ID, {parallel: 'Gold', compsStatus: 'pending'});

  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [CARD_ID]}),
  );

  expect(await screen.findByLabelText('Loading comps')).toBeOnTheScreen();
});
