import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DeleteAccountScreen} from '../../src/screens/settings/DeleteAccountScreen';
import {
  createErrorResponse,
  installFakeTimers,
  pressButton,
  renderScreen,
  USER_ID,
} from '../support';
import {buildInventorySummary, createSellerServer} from './support';

installFakeTimers();

const END_ALL_ROUTE = 'POST /listings/end-all';
const PROGRESS_ROUTE = 'GET /listings/progress';

function buildProgress(pendingCount: number) {
  return {totalCount: 3, pendingCount, items: []};
}

async function renderDeleteAccount() {
  const server = createSellerServer()
    .on('DELETE /me', null)
    .on(END_ALL_ROUTE, {acceptedCount: 3, skippedCount: 0})
    .on(PROGRESS_ROUTE, buildProgress(0));
  const app = await renderScreen('DeleteAccount', DeleteAccountScreen, {
    server,
  });
  const endSwitch = await screen.findByRole('switch', {
    name: 'End my 3 live listings first',
  });
  return {
    ...app,
    keepListings: () => fireEvent.press(endSwitch),
    finishEnding() {
      server.on(PROGRESS_ROUTE, buildProgress(0));
      server.on('GET /cards/summary', buildInventorySummary(0));
    },
    countDeletions: () => server.getRequests('DELETE /me').length,
  };
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete forever');
}

it('changes nothing when the confirmation is cancelled', async () => {
  const {server, countDeletions} = await renderDeleteAccount();

  await pressButton('Delete account');
  await pressButton('Keep my account');

  expect(server.getRequests(END_ALL_ROUTE)).toEqual([]);
  expect(countDeletions()).toBe(0);
});

it('deletes the account only after its listings have ended', async () => {
  const {server, finishEnding, countDeletions} = await renderDeleteAccount();
  server.on(PROGRESS_ROUTE, buildProgress(2));

  await confirmDeletion();
  await screen.findByText('Ending listings: 1 of 3');
  expect(countDeletions()).toBe(0);
  finishEnding();

  await waitFor(() => expect(countDeletions()).toBe(1));
});

it('keeps the account when a listing is still live', async () => {
  const {countDeletions} = await renderDeleteAccount();

  await confirmDeletion();

  expect(await screen.findByText(/^eBay didn’t end 3 listings/)).toBeVisible();
  expect(countDeletions()).toBe(0);
});

it('keeps the account when the seller leaves while listings end', async () => {
  const {server, navigation, finishEnding, countDeletions} =
    await renderDeleteAccount();
  server.on(PROGRESS_ROUTE, buildProgress(2));
  await confirmDeletion();
  await screen.findByText('Ending listings: 1 of 3');

  await act(async () => navigation.goBack());
  finishEnding();
  await act(() => jest.advanceTimersByTimeAsync(1500));

  expect(countDeletions()).toBe(0);
});

it('leaves the listings live when the seller chooses to', async () => {
  const {server, keepListings, countDeletions} = await renderDeleteAccount();

  keepListings();
  await confirmDeletion();

  await waitFor(() => expect(countDeletions()).toBe(1));
  expect(server.getRequests(END_ALL_ROUTE)).toEqual([]);
});

it('erases the cache and the exported file from the phone', async () => {
  const {deviceServices, keepListings} = await renderDeleteAccount();
  const {storage, documents} = deviceServices;
  await documents.shareCsv({fileName: 'sales.csv', text: 'date'});

  keepListings();
  await confirmDeletion();

  await waitFor(() => expect(documents.sharedDocuments).toEqual([]));
  expect((await storage.getAllKeys()).join()).not.toContain(USER_ID);
});

it('shows why the deletion failed', async () => {
  const {server, keepListings} = await renderDeleteAccount();
  server.on('DELETE /me', createErrorResponse(503, 'unavailable', 'Try soon.'));

  keepListings();
  await confirmDeletion();

  expect(await screen.findByText('Try soon.')).toBeVisible();
});
