import {act, screen, waitFor} from '@testing-library/react-native';
import type {Card} from '../../src/api/types';
import {buildCard, installFakeTimers} from '../support';
import {pressControl, renderCardDetail} from './renderCardDetail';

installFakeTimers();

it('replaces a corrected detail with the new reading after Identify again', async () => {
  const card = buildCard({status: 'needs_review'});
  const {server, deviceServices} = await renderCardDetail(card);
  server.on('PATCH /cards/:id', ({body}) =>
    server.updateCard(card.id, body as Partial<Card>),
  );
  server.on('POST /cards/:id/identify', () =>
    server.updateCard(card.id, {status: 'scanning'}),
  );
  await pressControl(/^Sport/);
  await pressControl('Golf', 'radio');
  await pressControl('More actions');
  await screen.findByText('Replaces the details with a new reading');

  await pressControl(/^Identify again/);
  await screen.findByText('Identifying');
  server.updateCard(card.id, {status: 'needs_review', sport: 'hockey'});
  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [card.id]}),
  );

  expect(await screen.findByLabelText('Sport, Hockey')).toBeVisible();
});

it('swaps the front and the back', async () => {
  const card = buildCard();
  const {getEdits} = await renderCardDetail(card);
  await pressControl('More actions');

  await pressControl('Swap front and back');

  await waitFor(() =>
    expect(getEdits()).toEqual([{frontImageKey: card.backImageKey}]),
  );
});

it('opens the camera to retake one side', async () => {
  const card = buildCard();
  const {navigation} = await renderCardDetail(card);
  await pressControl('More actions');

  await pressControl('Retake back');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Camera',
    params: {retake: {cardId: card.id, side: 'back'}},
  });
});

it('takes the price chosen on the Comps screen', async () => {
  const {navigation} = await renderCardDetail(buildCard());

  await act(async () => navigation.setParams({chosenPriceCents: 2100}));

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('21.00');
});
