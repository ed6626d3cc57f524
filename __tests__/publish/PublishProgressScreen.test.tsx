import {act, screen} from '@testing-library/react-native';

import type {ProgressItem} from '../../src/api/generated';
import {PublishProgressScreen} from '../../src/screens/publish/PublishProgressScreen';
import {renderScreen, StubServer} from '../support';
import {buildProgress, LISTING_URL} from './factories';
import {confirmDialog, pressEnabled} from './support';

const PROGRESS_ROUTE = 'GET /listings/progress';
const PENDING = {status: 'pending'} as const;
const REFUSED = {
  status: 'failed',
  failureCode: 'refused',
  message: 'eBay refused the title.',
} as const;

async function renderProgress(...items: Partial<ProgressItem>[]) {
  const server = new StubServer().on(PROGRESS_ROUTE, buildProgress(...items));
  const result = await renderScreen('PublishProgress', PublishProgressScreen, {
    server,
  });
  await screen.findByText('Listing 0');
  return result;
}

it('advances the progress on a live update', async () => {
  const {server, deviceServices} = await renderProgress(PENDING, PENDING);

  server.on(PROGRESS_ROUTE, buildProgress({}, PENDING));
  act(() =>
    deviceServices.liveUpdates.emitChange({topic: 'publishing', ids: []}),
  );

  expect(await screen.findByText('Publishing 2 of 2')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});
});

it('opens a live listing on eBay', async () => {
  const {deviceServices} = await renderProgress({});

  await pressEnabled('View on eBay: Listing 0');

  expect(deviceServices.links.openedUrls).toEqual([LISTING_URL]);
});

it('gives a failed card’s reason and opens it for editing', async () => {
  const {navigation} = await renderProgress(REFUSED);
  expect(screen.getByText(REFUSED.message)).toBeVisible();

  await pressEnabled('Edit: Listing 0');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CardDetail',
    params: {cardId: 'card-0'},
  });
});

it('retries only the cards that are known not to be live', async () => {
  const {navigation} = await renderProgress(
    {status: 'failed', failureCode: 'unconfirmed'},
    REFUSED,
    {},
  );

  await pressEnabled('Retry 1 card');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PublishConfirm',
    params: {cardIds: ['card-1']},
  });
});

it('prompts to reconnect when the token was revoked mid-batch', async () => {
  const {navigation} = await renderProgress(
    {status: 'failed', failureCode: 'reauth'},
    {},
  );

  await pressEnabled('Reconnect eBay');

  expect(navigation.getCurrentRoute()?.name).toBe('ConnectAccount');
});

it('stops publishing after a confirmation', async () => {
  const {server} = await renderProgress({}, PENDING);
  const stopped = buildProgress({}, {status: 'failed', failureCode: 'stopped'});
  server.on('POST /listings/stop', () => {
    server.on(PROGRESS_ROUTE, stopped);
    return stopped;
  });

  await pressEnabled('Stop');
  await confirmDialog('Stop publishing?', 'Stop publishing');

  expect(await screen.findByText('1 of 2 published')).toBeVisible();
});
