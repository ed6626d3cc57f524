import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {SaleImportPreview} from '../../src/api/generated';
import {AddSalesScreen} from '../../src/screens/pricing/addSales/AddSalesScreen';
import {DocumentTooLargeError} from '../../src/services/errors';
import {
  buildCard,
  createErrorResponse,
  installFakeTimers,
  renderScreen,
  StubServer,
} from '../support';

installFakeTimers();

const PREVIEW_ROUTE = 'POST /sale-imports/preview';
const SAVE_ROUTE = 'POST /sale-imports';
const PREVIEW: SaleImportPreview = {
  newCount: 1,
  duplicateCount: 0,
  skippedCount: 1,
  matchingCardCount: 1,
  sales: [
    {
      title: '2023 Apex Chrome Mateo Vargas #27',
      soldPriceCents: 1850,
      soldAt: '2027-01-05',
      isDuplicate: false,
      isOlder: false,
      grade: 'raw',
      reason: null,
    },
  ],
  skippedRows: [{lineNumber: 5, title: 'Vargas', reason: 'Sold in euros.'}],
};

const card = buildCard();

function createServer() {
  return new StubServer([card])
    .on('GET /sale-imports', {imports: [], nextCursor: null})
    .on(PREVIEW_ROUTE, PREVIEW)
    .on(SAVE_ROUTE, {
      importId: 'import-1',
      addedCount: 1,
      matchingCardCount: 1,
    });
}

function renderAddSales(server = createServer()) {
  return renderScreen('AddSales', AddSalesScreen, {
    server,
    params: {cardId: card.id},
  });
}

function previewPastedText() {
  fireEvent.changeText(screen.getByLabelText('Page text'), 'page text');
  fireEvent.press(screen.getByText('Preview'));
}

it('shows what was read and skipped before saving anything', async () => {
  const {server} = await renderAddSales();

  previewPastedText();

  expect(await screen.findByText('Match · Raw')).toBeOnTheScreen();
  expect(screen.getByText('Line 5 · Sold in euros.')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('saves the previewed text and returns', async () => {
  const {server, navigation} = await renderAddSales();
  previewPastedText();

  fireEvent.press(await screen.findByText('Add 1 sale'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    cardId: card.id,
    content: {kind: 'text', text: 'page text'},
  });
});

it('returns from the preview to the pasted text', async () => {
  await renderAddSales();
  previewPastedText();
  await screen.findByText('Check sales');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByDisplayValue('page text')).toBeOnTheScreen();
});

it('asks before discarding pasted text', async () => {
  await renderAddSales();
  fireEvent.changeText(screen.getByLabelText('Page text'), 'page text');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Leave without adding?')).toBeOnTheScreen();
});

it('keeps the text when the server finds no sales', async () => {
  const refusal = createErrorResponse(422, 'import_no_sales_found', 'None.');
  await renderAddSales(createServer().on(PREVIEW_ROUTE, refusal));

  previewPastedText();

  expect(await screen.findByText('None.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('page text')).toBeOnTheScreen();
});

it('asks for the order of ambiguous dates, and saves with it', async () => {
  const refusal = createErrorResponse(422, 'import_ambiguous_dates', 'Which?');
  const server = createServer().on(PREVIEW_ROUTE, refusal);
  const {deviceServices} = await renderAddSales(server);
  deviceServices.documents.documentToPick = {
    fileName: 'a.csv',
    base64: 'cm93cw==',
  };
  fireEvent.press(screen.getByText('CSV file'));
  fireEvent.press(screen.getByText('Choose a file'));
  await screen.findByText('a.csv');
  fireEvent.press(screen.getByText('Preview'));

  const dayFirstButton = await screen.findByText('Day first (31/12)');
  server.on(PREVIEW_ROUTE, PREVIEW);
  fireEvent.press(dayFirstButton);
  fireEvent.press(await screen.findByText('Add 1 sale'));

  await waitFor(() =>
    expect(server.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({
      content: {kind: 'file', base64: 'cm93cw==', dateOrder: 'day_first'},
    }),
  );
});

it('names the size limit for a file that exceeds it', async () => {
  const {deviceServices} = await renderAddSales();
  deviceServices.documents.pickTextDocument = () =>
    Promise.reject(new DocumentTooLargeError(6_000_000, 5_000_000));

  fireEvent.press(screen.getByText('CSV file'));
  fireEvent.press(screen.getByText('Choose a file'));

  expect(await screen.findByText(/file is over 5 MB/)).toBeOnTheScreen();
});

it('sends a typed sale under the card’s title', async () => {
  const {server} = await renderAddSales();
  await screen.findByText(card.player);

  fireEvent.press(screen.getByText('Type one'));
  fireEvent.changeText(screen.getByLabelText('Sold for'), '12.5');
  fireEvent.press(screen.getByText('Preview'));

  await screen.findByText('Check sales');
  expect(server.getRequests(PREVIEW_ROUTE)[0].body).toMatchObject({
    content: {
      title: expect.stringContaining(card.player),
      soldPriceCents: 1250,
    },
  });
});

it('removes an earlier import after confirmation', async () => {
  const record = {
    id: 'import-1',
    createdAt: '2027-01-05T12:00:00Z',
    source: 'Pasted from eBay',
    firstTitle: 'Wrong card',
    saleCount: 12,
  };
  const server = createServer()
    .on('GET /sale-imports', {imports: [record], nextCursor: null})
    .on('DELETE /sale-imports/:id', null);
  await renderAddSales(server);

  fireEvent.press(await screen.findByLabelText('Remove Wrong card'));
  fireEvent.press(await screen.findByText('Remove'));

  await waitFor(() =>
    expect(server.getRequests('DELETE /sale-imports/import-1')).toHaveLength(1),
  );
});

it('disables the preview offline', async () => {
  const {setOnline} = await renderAddSales();

  await setOnline(false);

  expect(screen.getByLabelText('Go online to preview')).toBeDisabled();
});
