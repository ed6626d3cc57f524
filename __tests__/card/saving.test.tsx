import {act, screen, waitFor} from '@testing-library/react-native';
import {buildCard, installFakeTimers} from '../support';
import {pressControl, renderCardDetail, typeText} from './renderCardDetail';

installFakeTimers();

const UNCERTAIN_PARALLEL = {
  status: 'needs_review' as const,
  confidence: 0.4,
  identificationDetails: {
    fields: {parallel: {confidence: 0.4, alternatives: ['Gold']}},
    reviewReason: 'This card may be a parallel.',
    conditionReason: null,
  },
};

it('saves the card as ready with the price on screen', async () => {
  const {getEdits} = await renderCardDetail(buildCard());

  await pressControl('Save');

  await waitFor(() =>
    expect(getEdits()).toMatchObject([
      {markReady: true, priceCents: 1850, title: null},
    ]),
  );
});

it.each([
  ['Price', '0.98', /Enter a price from \$0.99/],
  ['Title', ' ', 'Enter a title.'],
  ['Title', 'x'.repeat(81), 'Shorten the title to 80 characters.'],
  ['Player', '', 'Enter the player’s name.'],
  ['Set', '', 'Enter the set.'],
  ['Year', '1899', /Enter a year from 1900/],
  ['Year', '2999', /Enter a year from 1900/],
  ['Promote rate', '16', 'Enter a rate from 2% to 15%.'],
  ['Lowest offer', '18.50', 'The lowest offer must be below your price.'],
])('refuses to save %s %p', async (label, text, expectedMessage) => {
  const {getEdits} = await renderCardDetail(
    buildCard({status: 'needs_review', promote: true, bestOffer: true}),
  );
  await typeText(label, text);

  await pressControl('Save');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(getEdits()).toEqual([]);
});

it('requires the company and the grade of a graded card', async () => {
  await renderCardDetail(buildCard({status: 'needs_review'}));
  await pressControl('Graded', 'switch');

  await pressControl('Save');

  expect(await screen.findByText('Choose who graded it.')).toBeVisible();
  expect(screen.getByText(/Enter a grade from 1 to 10/)).toBeVisible();
});

it('sends a chosen alternative at once', async () => {
  const {getEdits} = await renderCardDetail(buildCard(UNCERTAIN_PARALLEL));

  await pressControl('Parallel: Gold');

  await waitFor(() => expect(getEdits()).toEqual([{parallel: 'Gold'}]));
});

it('withdraws the price suggested for another parallel', async () => {
  await renderCardDetail(buildCard(UNCERTAIN_PARALLEL));

  await pressControl('Parallel: Gold');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

it('completes a name from the catalog', async () => {
  const {server} = await renderCardDetail(buildCard({status: 'needs_review'}));
  server.on('GET /catalog/suggestions', {suggestions: ['Derek Sato']});
  await typeText('Player', 'Der');
  await screen.findByRole('button', {name: 'Use Derek Sato'});

  await pressControl('Use Derek Sato');

  expect(screen.getByLabelText('Player')).toHaveDisplayValue('Derek Sato');
});

it('keeps a typed price when the server updates the card', async () => {
  const card = buildCard();
  const {server, deviceServices} = await renderCardDetail(card);
  await typeText('Price', '7.77');

  server.updateCard(card.id, {
    player: 'Derek Sato',
    suggestedFixedPriceCents: 900,
  });
  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [card.id]}),
  );

  expect(await screen.findByText('Derek Sato')).toBeVisible();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('7.77');
});

it('asks before Back discards an edit', async () => {
  const {navigation} = await renderCardDetail(buildCard());
  await typeText('Price', '7.77');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe('CardDetail');
});

it('leaves without a question after saving an edit', async () => {
  const {navigation} = await renderCardDetail(buildCard());
  await typeText('Price', '7.77');

  await pressControl('Save');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
});

it('opens the listing of a card that was published elsewhere', async () => {
  const card = buildCard();
  const {server, deviceServices, navigation} = await renderCardDetail(card);
  await typeText('Price', '7.77');

  server.updateCard(card.id, {status: 'listed'});
  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'cards', ids: [card.id]}),
  );

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('ListingDetail'),
  );
});
