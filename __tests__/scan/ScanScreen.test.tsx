import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createMemoryServices} from '../../dev/standIns/memory';
import {CameraScreen} from '../../src/screens/scan/CameraScreen';
import {ScanScreen} from '../../src/screens/scan/ScanScreen';
import {BATCH_ID, buildBatch, pressButton, renderScreen} from '../support';
import {FakeCardServer, INVALID_PHOTO} from '../support/fakeCardServer';

function renderScan({
  server = new FakeCardServer(),
  deviceServices = createMemoryServices(),
} = {}) {
  const otherScreens = {Camera: CameraScreen};
  return renderScreen('Scan', ScanScreen, {
    server,
    deviceServices,
    otherScreens,
  });
}

function createServerWithDraftBatch() {
  const batches = [buildBatch({status: 'capturing', cardCount: 4})];
  return new FakeCardServer().on('GET /batches', {batches, nextCursor: null});
}

async function scanOneCardAndLeave() {
  await pressButton('Start scanning');
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Close camera');
}

it('explains the four steps on first use', async () => {
  await renderScan();

  const steps = await screen.findAllByText(/^(Front|Back|Review|Publish)$/);

  expect(steps).toHaveLength(4);
});

it('explains a denied camera permission and offers Settings', async () => {
  const deviceServices = createMemoryServices();
  deviceServices.camera.permission = 'denied';
  await renderScan({deviceServices});

  await pressButton('Open settings');

  expect(screen.getByText(/needs the camera to photograph/)).toBeOnTheScreen();
  expect(deviceServices.links.settingsOpenCount).toBe(1);
});

it('resumes a draft batch in the camera', async () => {
  const {navigation} = await renderScan({server: createServerWithDraftBatch()});

  await pressButton(/^Resume scanning/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Camera',
    params: {batchId: BATCH_ID},
  });
});

it('shows a storage label saved offline', async () => {
  const {setOnline} = await renderScan({server: createServerWithDraftBatch()});
  await pressButton(/^Storage label for/);
  await setOnline(false);

  fireEvent.changeText(screen.getByPlaceholderText('Box 3'), ' Binder 2 ');
  await pressButton('Save label');

  expect(screen.getByText('Binder 2')).toBeOnTheScreen();
});

it('lists a batch that exists only in the outbox', async () => {
  const {setOnline} = await renderScan();
  await setOnline(false);

  await scanOneCardAndLeave();

  expect(screen.getByText('1 card waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('Resume scanning')).toBeOnTheScreen();
});

it('shows why a photo was refused and discards its card', async () => {
  const server = new FakeCardServer();
  const {deviceServices} = await renderScan({server});
  deviceServices.camera.capturePhoto = async () => ({uri: INVALID_PHOTO});
  await scanOneCardAndLeave();
  await screen.findByText('That isn’t a photo.');

  await pressButton('Discard');
  await pressButton('Discard card');

  await waitFor(() => expect(server.cards).toEqual([]));
});
