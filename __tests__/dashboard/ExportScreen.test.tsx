import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DashboardScreen} from '../../src/screens/dashboard/DashboardScreen';
import {
  listRangePresets,
  setRangeBound,
} from '../../src/screens/dashboard/exportRanges';
import {ExportScreen} from '../../src/screens/dashboard/ExportScreen';
import {
  createErrorResponse,
  installFakeTimers,
  renderScreen,
  StubServer,
} from '../support';
import {buildDashboard, buildSale, sumSales} from './factories';

installFakeTimers();

const MARCH = {startDate: '2026-03-01', endDate: '2026-03-31'};
const FILE_NAME = 'flipstack-sales-2026-03-01-to-2026-03-31.csv';
const SUMMARY_ROUTE = 'GET /sales/export/summary';
const MARCH_SALES = [2418, 1547, -165].map((netCents, index) =>
  buildSale({id: `sale-${index}`, netCents}),
);
const MARCH_CSV = [
  'date,orderId,title,sale,fees,shipping,promo fee,net',
  '2026-03-10,12-345,José Peña,30.00,3.97,1.25,0.60,24.18',
  '2026-03-10,12-346,Elias Nystrom,19.24,2.95,0.82,0.00,15.47',
  '2026-03-10,12-347,Cole Brandt,0.00,0.40,1.25,0.00,-1.65',
  '',
].join('\r\n');

function createServer(sales = MARCH_SALES) {
  return new StubServer()
    .on('GET /dashboard', buildDashboard(sales))
    .on(SUMMARY_ROUTE, {totals: sumSales(sales), fileName: FILE_NAME})
    .on(
      'GET /sales/export',
      new Response(MARCH_CSV, {headers: {'Content-Type': 'text/csv'}}),
    );
}

async function renderExport(server = createServer()) {
  const app = await renderScreen('Export', ExportScreen, {
    server,
    params: MARCH,
  });
  await screen.findByText('In the file');
  return app;
}

function pressExport() {
  fireEvent.press(screen.getByRole('button', {name: 'Export CSV'}));
}

it('exports the Dashboard’s month as a header and rows that add up to its net', async () => {
  const {server, deviceServices} = await renderScreen(
    'Dashboard',
    DashboardScreen,
    {
      server: createServer(),
      otherScreens: {Export: ExportScreen},
    },
  );
  expect(await screen.findByTestId('net-total')).toHaveTextContent('$38.00');

  pressExport();
  await screen.findByText('In the file');
  pressExport();

  await screen.findByText('Your sales are exported.');
  const [{query}] = server.getRequests('GET /sales/export');
  const [{text}] = deviceServices.documents.sharedDocuments;
  const [, ...rows] = text.trim().split('\r\n');
  const netValues = rows.map(row => Number(row.split(',').pop()));
  expect(Object.fromEntries(query)).toEqual(MARCH);
  expect(netValues).toHaveLength(3);
  expect(netValues.reduce((sum, net) => sum + net)).toBeCloseTo(38);
});

it('shares the file with one byte order mark', async () => {
  const {deviceServices} = await renderExport();

  pressExport();

  await screen.findByText('Your sales are exported.');
  expect(deviceServices.documents.sharedDocuments).toEqual([
    {fileName: FILE_NAME, text: `\ufeff${MARCH_CSV}`},
  ]);
});

it('says first that the range has pending costs', async () => {
  await renderExport(createServer([buildSale({pendingCosts: ['fees']})]));

  expect(screen.getByText('1 sale has costs pending')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Export anyway'})).toBeEnabled();
});

it('allows exporting an empty range', async () => {
  await renderExport(createServer([]));

  expect(screen.getByRole('button', {name: 'Export CSV'})).toBeEnabled();
});

it('shares nothing when the download fails', async () => {
  const failure = createErrorResponse(503, 'unavailable', 'Try again soon.');
  const {deviceServices} = await renderExport(
    createServer().on('GET /sales/export', failure),
  );

  pressExport();

  expect(await screen.findByText('Try again soon.')).toBeVisible();
  expect(deviceServices.documents.sharedDocuments).toEqual([]);
});

it('summarises the range again after a date is picked', async () => {
  const {server} = await renderExport();

  fireEvent.press(screen.getByRole('button', {name: /^To,/}));
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(2026, 3, 15),
  );

  await waitFor(() =>
    expect(server.getRequests(SUMMARY_ROUTE).pop()?.query.get('endDate')).toBe(
      '2026-04-15',
    ),
  );
});

it('moves the end date when the start date passes it', () => {
  expect(setRangeBound(MARCH, 'startDate', '2026-05-02')).toEqual({
    startDate: '2026-05-02',
    endDate: '2026-05-02',
  });
});

it('offers presets that cross the new year correctly', () => {
  const presets = listRangePresets(new Date(2027, 0, 31));

  expect(
    presets.map(({label, range}) => [label, range.startDate, range.endDate]),
  ).toEqual([
    ['Last tax year (2026)', '2026-01-01', '2026-12-31'],
    ['This year', '2027-01-01', '2027-12-31'],
    ['Last quarter', '2026-10-01', '2026-12-31'],
    ['Last month', '2026-12-01', '2026-12-31'],
    ['This month', '2027-01-01', '2027-01-31'],
  ]);
});
