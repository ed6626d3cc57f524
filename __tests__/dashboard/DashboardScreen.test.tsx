import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Dashboard} from '../../src/api/generated';
import {DashboardScreen} from '../../src/screens/dashboard/DashboardScreen';
import {
  buildUser,
  createErrorResponse,
  installFakeTimers,
  pressButton,
  renderScreen,
  StubServer,
} from '../support';
import {buildDashboard, buildOrderToShip, buildSale} from './factories';

installFakeTimers();

const SYNC_ROUTE = 'POST /sales/sync';

function createServer(dashboard: Dashboard) {
  return new StubServer()
    .on('GET /me', buildUser({marketplaceConnected: true}))
    .on('GET /dashboard', dashboard)
    .on('GET /sales/to-ship', {orders: [], orderCount: 0})
    .on(SYNC_ROUTE, {newSaleCount: 0, syncedAt: null});
}

async function renderDashboard(server: StubServer) {
  const app = await renderScreen('Dashboard', DashboardScreen, {server});
  await screen.findByTestId('net-total');
  return app;
}

it('shows zero totals and "No sales yet" for a new account', async () => {
  await renderDashboard(createServer(buildDashboard([])));

  expect(screen.getAllByText('$0.00').length).toBeGreaterThanOrEqual(4);
  expect(screen.getByText('No sales yet')).toBeVisible();
});

it('shows a synced sale’s net once, after syncing twice', async () => {
  const server = createServer(buildDashboard([]));
  await renderDashboard(server);
  const newSales = [buildSale()];
  server.on(SYNC_ROUTE, () => {
    server.on('GET /dashboard', buildDashboard([buildSale()]));
    return {newSaleCount: newSales.splice(0).length, syncedAt: null};
  });

  await pressButton('Sync now');
  await screen.findByText('1 new sale.');
  await pressButton('Sync now');
  await screen.findByText('No new sales.');

  expect(await screen.findAllByText('+$24.18')).toHaveLength(1);
  expect(screen.getByTestId('net-total')).toHaveTextContent('$24.18');
});

it('requests the previous period by the date that the server gave', async () => {
  const {server} = await renderDashboard(createServer(buildDashboard([])));

  await pressButton('Previous month');

  await waitFor(() =>
    expect(server.getRequests('GET /dashboard').pop()?.query.get('date')).toBe(
      '2026-02-01',
    ),
  );
});

it('disables Next in the current period', async () => {
  await renderDashboard(createServer(buildDashboard([])));

  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});

it.each([
  [
    {netChangeCents: 369, netChangePercent: 18},
    'Up 18% vs this time last month',
  ],
  [
    {netChangeCents: -500, netChangePercent: null},
    'Down $5.00 vs this time last month',
  ],
  [
    {netChangeCents: 18_000, netChangePercent: 1800},
    'Up $180.00 vs this time last month',
  ],
  [{netChangeCents: 0, netChangePercent: 0}, 'Same as this time last month'],
  [{netChangePercent: 18, nextDate: '2026-04-01'}, 'Up 18% vs Feb'],
])('describes the change %j as "%s"', async (change, label) => {
  await renderDashboard(createServer(buildDashboard([buildSale()], change)));

  expect(screen.getByLabelText(label)).toBeVisible();
});

it('shows a failure to load, with Retry', async () => {
  const failure = createErrorResponse(503, 'unavailable', 'Try again soon.');
  const server = createServer(buildDashboard([])).on('GET /dashboard', failure);
  await renderScreen('Dashboard', DashboardScreen, {server});
  await screen.findByText('Try again soon.');
  server.on('GET /dashboard', buildDashboard([]));

  await pressButton('Retry');

  expect(await screen.findByText('No sales yet')).toBeVisible();
});

it('links to the orders that await shipment', async () => {
  const server = createServer(buildDashboard([buildSale()]));
  server.on('GET /sales/to-ship', {
    orders: [buildOrderToShip()],
    orderCount: 1,
  });
  const {navigation} = await renderDashboard(server);

  await pressButton(/^1 order to ship/);

  expect(navigation.getCurrentRoute()?.name).toBe('ToShip');
});

describe('chart', () => {
  const SALES = [
    buildSale(),
    buildSale({id: 'sale-2', soldOn: '2026-03-01', netCents: -165}),
  ];

  async function renderChart() {
    await renderDashboard(createServer(buildDashboard(SALES)));
    const chart = screen.getByRole('slider');
    // 10 points for each day, inside the plot's insets.
    fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 314}}});
    return chart;
  }

  it('summarises the best and the worst bucket', async () => {
    const chart = await renderChart();

    expect(chart).toHaveAccessibleName(
      'Net profit chart. 2 sales. Best: Tue, Mar 10 ($24.18). Worst: Sun, Mar 1 (−$1.65).',
    );
  });

  it.each([
    [97, 'Tue, Mar 10: $24.18 from 1 sale'],
    [400, 'Tue, Mar 31: no sales'],
  ])('reads out the bucket touched at x = %i', async (locationX, text) => {
    const chart = await renderChart();

    fireEvent(chart, 'responderGrant', {nativeEvent: {locationX}});

    expect(chart).toHaveAccessibilityValue({text});
  });

  it('steps through buckets for a screen reader', async () => {
    const chart = await renderChart();

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(chart).toHaveAccessibilityValue({
      text: 'Sun, Mar 1: −$1.65 from 1 sale',
    });
  });
});
