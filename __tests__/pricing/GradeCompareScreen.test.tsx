import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {GradeComparison} from '../../src/api/generated';
import {GradeCompareScreen} from '../../src/screens/pricing/GradeCompareScreen';
import {
  buildCard,
  buildUser,
  installFakeTimers,
  renderScreen,
  StubServer,
} from '../support';
import {buildGradeComparison} from '../support/pricingFactories';

installFakeTimers();

const card = buildCard();
const NO_OUTCOME = {saleCount: 0, medianCents: null, gainCents: null};

function createServer(overrides?: Partial<GradeComparison>) {
  return new StubServer([card])
    .on('GET /grade-comparison', buildGradeComparison(overrides))
    .on('PATCH /me', buildUser());
}

function renderGradeCompare(server = createServer()) {
  return renderScreen('GradeCompare', GradeCompareScreen, {
    server,
    params: {cardId: card.id},
  });
}

it('shows the gains −$5.00 and $70.00 for a $25 fee and $5 shipping', async () => {
  await renderGradeCompare();

  expect(await screen.findByText('−$5.00')).toBeOnTheScreen();
  expect(screen.getByText('$70.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Grading fee')).toHaveDisplayValue('25.00');
  expect(screen.getByLabelText('Shipping')).toHaveDisplayValue('5.00');
});

it('states the break-even share of 10s', async () => {
  await renderGradeCompare();

  expect(await screen.findByText(/when 7% of copies/)).toBeOnTheScreen();
});

it('shows "Not enough sales" for a grade with two sales', async () => {
  const g9 = {...NO_OUTCOME, saleCount: 2};

  await renderGradeCompare(createServer({g9, verdict: 'pays_at_10'}));

  expect(await screen.findByText('Not enough sales')).toBeOnTheScreen();
});

it('does not report an unavailable source as too few sales', async () => {
  await renderGradeCompare(
    createServer({sourceStatus: 'unavailable', g9: NO_OUTCOME}),
  );

  expect(await screen.findByText('Source unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Not enough sales')).toBeNull();
});

it('shows "You\'re offline" when nothing is cached', async () => {
  const server = createServer();
  server.isReachable = false;

  await renderGradeCompare(server);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('compares again with a typed fee', async () => {
  const {server} = await renderGradeCompare();

  fireEvent.changeText(await screen.findByLabelText('Grading fee'), '19');

  await waitFor(() => {
    const request = server.getRequests('GET /grade-comparison').at(-1);
    expect(request?.query.get('gradingFeeCents')).toBe('1900');
  });
});

it('remembers a typed fee on the account', async () => {
  const {server} = await renderGradeCompare();

  fireEvent.changeText(await screen.findByLabelText('Grading fee'), '19');

  await waitFor(() =>
    expect(server.getRequests('PATCH /me')[0]?.body).toEqual({
      gradingFeeCents: 1900,
    }),
  );
});

it('shows an error beside a fee that is not an amount', async () => {
  await renderGradeCompare();

  fireEvent.changeText(await screen.findByLabelText('Grading fee'), '1.2.3');

  expect(screen.getByText('Enter up to $10,000.00.')).toBeOnTheScreen();
});
