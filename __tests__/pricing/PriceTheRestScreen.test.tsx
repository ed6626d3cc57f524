import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {applyKey} from '../../src/screens/pricing/Keypad';
import {PriceTheRestScreen} from '../../src/screens/pricing/PriceTheRestScreen';
import {buildCard, renderScreen, StubServer} from '../support';

const CARD_IDS = ['first', 'second', 'third'];

async function renderPriceTheRest() {
  const server = new StubServer(
    CARD_IDS.map(id => buildCard({id, priceCents: null})),
  );
  server.on('PATCH /cards/:id', ({params, body}) =>
    server.updateCard(params.id, body as {priceCents: number}),
  );
  const result = await renderScreen('PriceTheRest', PriceTheRestScreen, {
    server,
    params: {cardIds: CARD_IDS},
  });
  await screen.findByText('1 of 3');
  return result;
}

function pressButtons(...names: string[]) {
  names.forEach(name => fireEvent.press(screen.getByLabelText(name)));
}

function expectPrices(server: StubServer, pricesCents: (number | null)[]) {
  return waitFor(() =>
    expect(server.cards.map(card => card.priceCents)).toEqual(pricesCents),
  );
}

it('saves the typed price and shows the next card', async () => {
  const {server} = await renderPriceTheRest();

  pressButtons('2', 'Decimal point', '5', 'Next');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  await expectPrices(server, [250, null, null]);
});

it('refuses a price below $0.99', async () => {
  await renderPriceTheRest();

  pressButtons('Decimal point', '5', 'Next');

  expect(screen.getByText(/Enter a price from \$0.99/)).toBeOnTheScreen();
});

it('repeats the previous price with one tap', async () => {
  const {server} = await renderPriceTheRest();
  pressButtons('3', 'Next');

  fireEvent.press(await screen.findByText('$3.00 again'));

  await expectPrices(server, [300, 300, null]);
});

it('gives one price only to the cards without a price', async () => {
  const {server} = await renderPriceTheRest();
  pressButtons('3', 'Next');
  await screen.findByText('2 of 3');

  pressButtons('One price');
  fireEvent.changeText(screen.getByLabelText('Price for each card'), '1.99');
  pressButtons('Price 2 cards');

  await expectPrices(server, [300, 199, 199]);
});

it('counts the skipped cards at the end', async () => {
  await renderPriceTheRest();

  pressButtons('Skip', 'Skip', 'Skip');

  expect(screen.getByText('3 cards skipped')).toBeOnTheScreen();
});

it('accepts prices offline', async () => {
  const {setOnline} = await renderPriceTheRest();
  await setOnline(false);

  pressButtons('3', 'Next');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it.each([
  ['', '.', '0.'],
  ['0', '5', '5'],
  ['1.5', '.', '1.5'],
  ['1.99', '9', '1.99'],
  ['12', 'delete', '1'],
])('turns "%s" and the key %s into "%s"', (text, key, expectedText) => {
  expect(applyKey(text, key)).toBe(expectedText);
});
