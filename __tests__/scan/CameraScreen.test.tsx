import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {createMemoryServices} from '../../dev/standIns/memory';
import type {MemoryCamera} from '../../dev/standIns/memory/camera';
import {MAX_BATCH_CARD_COUNT} from '../../src/api/types';
import type {RootStackParamList} from '../../src/navigation/types';
import {BatchReviewScreen} from '../../src/screens/review/BatchReviewScreen';
import {CameraScreen} from '../../src/screens/scan/CameraScreen';
import {
  BATCH_ID,
  buildCard,
  installFakeTimers,
  pressButton,
  renderScreen,
} from '../support';
import {FakeCardServer} from '../support/fakeCardServer';

installFakeTimers();

async function renderCamera({
  camera = {} as Partial<MemoryCamera>,
  server = new FakeCardServer(),
  params = undefined as RootStackParamList['Camera'],
} = {}) {
  const deviceServices = createMemoryServices();
  Object.assign(deviceServices.camera, camera);
  const result = await renderScreen('Camera', CameraScreen, {
    server,
    deviceServices,
    params,
    otherScreens: {BatchReview: BatchReviewScreen},
  });
  return {...result, server};
}

async function takePhotos(shotCount: number) {
  for (let index = 0; index < shotCount; index += 1) {
    await pressButton('Take photo');
  }
}

function changeAppState(state: AppStateStatus) {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

/** Makes each capture wait until the test settles it. */
function createDeferredCaptures() {
  const captures: {resolve(uri: string): void; reject(): void}[] = [];
  const capturePhoto = () =>
    new Promise<{uri: string}>((resolve, reject) =>
      captures.push({resolve: uri => resolve({uri}), reject}),
    );
  return {captures, capturePhoto};
}

function expectPhotoPairs(server: FakeCardServer, pairs: string[][]) {
  return waitFor(() => expect(server.getPhotoPairs()).toEqual(pairs));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('pairing', () => {
  it('shows 3 cards with a front and a back in Batch Review after 6 shots', async () => {
    const {server, navigation} = await renderCamera();

    await takePhotos(6);
    await pressButton('Done');

    expect(navigation.getCurrentRoute()?.name).toBe('BatchReview');
    expect(await screen.findAllByText(/^Card \d$/)).toHaveLength(3);
    await expectPhotoPairs(server, [
      ['camera://1', 'camera://2'],
      ['camera://3', 'camera://4'],
      ['camera://5', 'camera://6'],
    ]);
  });

  it('asks for the back after a front', async () => {
    await renderCamera();

    await takePhotos(1);

    expect(screen.getByLabelText('Next photo: back')).toBeOnTheScreen();
  });

  it('pairs fast taps in tap order when the photos finish out of order', async () => {
    const {captures, capturePhoto} = createDeferredCaptures();
    const {server} = await renderCamera({camera: {capturePhoto}});
    await takePhotos(4);

    await act(async () =>
      [3, 1, 2, 0].forEach(index => captures[index].resolve(`tap-${index}`)),
    );

    await expectPhotoPairs(server, [
      ['tap-0', 'tap-1'],
      ['tap-2', 'tap-3'],
    ]);
  });

  it('drops the back that was tapped behind a failed front', async () => {
    const {captures, capturePhoto} = createDeferredCaptures();
    const {deviceServices} = await renderCamera({camera: {capturePhoto}});
    await takePhotos(2);

    await act(async () => {
      captures[0].reject();
      captures[1].resolve('back');
    });

    expect(await screen.findByText('That didn’t save')).toBeOnTheScreen();
    expect(deviceServices.photoFiles.files.size).toBe(0);
  });

  it('shows the count and the value of the identified cards', async () => {
    await renderCamera();

    await takePhotos(4);

    expect(await screen.findByText('$37.00')).toBeOnTheScreen();
    expect(screen.getByText('2 cards')).toBeOnTheScreen();
  });

  it('refuses a card beyond the batch limit', async () => {
    const cards = Array.from({length: MAX_BATCH_CARD_COUNT}, () => buildCard());
    const server = new FakeCardServer(cards);
    await renderCamera({server, params: {batchId: BATCH_ID}});
    await screen.findByText('500 cards');

    await takePhotos(1);

    expect(screen.getByText('This batch is full')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  it('replaces an undone front', async () => {
    const {server} = await renderCamera();
    await takePhotos(1);

    await pressButton('Undo last shot');
    await takePhotos(2);

    await expectPhotoPairs(server, [['camera://2', 'camera://3']]);
  });

  it('replaces an undone back that was already sent', async () => {
    const {server} = await renderCamera();
    await takePhotos(2);
    await expectPhotoPairs(server, [['camera://1', 'camera://2']]);

    await pressButton('Undo last shot');
    await takePhotos(1);

    await expectPhotoPairs(server, [['camera://1', 'camera://3']]);
  });

  it('cannot undo a card from an earlier session', async () => {
    const server = new FakeCardServer([buildCard()]);
    await renderCamera({server, params: {batchId: BATCH_ID}});
    await screen.findByText('1 card');

    expect(screen.getByRole('button', {name: 'Undo last shot'})).toBeDisabled();
  });

  it('asks about an unpaired front on Done, and can discard it', async () => {
    const {navigation, deviceServices} = await renderCamera();
    await takePhotos(3);
    await pressButton('Done');

    await pressButton('Discard it and finish');

    expect(navigation.getCurrentRoute()?.name).toBe('BatchReview');
    await waitFor(() => expect(deviceServices.photoFiles.files.size).toBe(0));
  });

  it('swaps the sides of a card from the strip', async () => {
    const {server} = await renderCamera();
    await takePhotos(2);
    await pressButton('Card 1, $19');

    await pressButton('Swap front and back');

    await expectPhotoPairs(server, [['camera://2', 'camera://1']]);
  });

  it('replaces one side in retake mode and goes back', async () => {
    const card = buildCard({frontImageKey: 'front', backImageKey: 'back'});
    const {server, navigation} = await renderCamera({
      server: new FakeCardServer([card]),
      params: {retake: {cardId: card.id, side: 'back'}},
    });

    await takePhotos(1);

    await expectPhotoPairs(server, [['front', 'camera://1']]);
    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('picker', () => {
  async function pickPhotos(uris: string[]) {
    const result = await renderCamera({camera: {isDevicePresent: false}});
    result.deviceServices.photoPicker.photosToPick = uris.map(uri => ({uri}));
    await pressButton('Choose photos');
    return result;
  }

  it('pairs picked photos in order', async () => {
    const {server} = await pickPhotos(['a', 'b', 'c', 'd']);

    await pressButton('Add 2 cards');

    await expectPhotoPairs(server, [
      ['a', 'b'],
      ['c', 'd'],
    ]);
  });

  it('pairs photos that were taken fronts first', async () => {
    const {server} = await pickPhotos(['a', 'b', 'c', 'd']);

    fireEvent.press(screen.getByText('All fronts first'));
    await pressButton('Add 2 cards');

    await expectPhotoPairs(server, [
      ['a', 'c'],
      ['b', 'd'],
    ]);
  });

  it('pairs the remaining photos when one is left out', async () => {
    const {server} = await pickPhotos(['a', 'stray', 'b']);

    await pressButton('Card 1 back');
    await pressButton('Leave out photo');
    await pressButton('Add 1 card');

    await expectPhotoPairs(server, [['a', 'b']]);
  });
});

describe('device states', () => {
  it('queues cards offline and identifies them when the connection returns', async () => {
    const {server, setOnline} = await renderCamera();
    await setOnline(false);
    await takePhotos(4);
    expect(screen.getAllByLabelText(/waiting to upload/)).toHaveLength(2);

    await setOnline(true);

    await waitFor(() =>
      expect(screen.getAllByLabelText(/, \$19$/)).toHaveLength(2),
    );
    expect(server.cards.map(card => card.status)).toEqual([
      'identified',
      'identified',
    ]);
  });

  it('explains a denied permission and opens Settings', async () => {
    const {deviceServices} = await renderCamera({
      camera: {permission: 'denied'},
    });

    await pressButton('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(deviceServices.links.settingsOpenCount).toBe(1);
  });

  it('starts the camera on return from Settings with permission', async () => {
    const {deviceServices} = await renderCamera({
      camera: {permission: 'denied'},
    });

    deviceServices.camera.permission = 'granted';
    await changeAppState('active');

    expect(deviceServices.camera.isRunning).toBe(true);
  });

  it('asks for a permission that is undecided', async () => {
    const {deviceServices} = await renderCamera({
      camera: {permission: 'undetermined'},
    });

    await waitFor(() => expect(deviceServices.camera.isRunning).toBe(true));
  });

  it('stops the camera in the background', async () => {
    const {deviceServices} = await renderCamera();

    await changeAppState('background');

    expect(deviceServices.camera.isRunning).toBe(false);
  });

  it('stops the camera under another screen', async () => {
    const {deviceServices, navigation} = await renderCamera();

    await act(async () => navigation.navigate('ConnectAccount'));

    expect(deviceServices.camera.isRunning).toBe(false);
  });

  it('says when the phone is out of storage', async () => {
    const {deviceServices} = await renderCamera();
    deviceServices.photoFiles.isFull = true;

    await takePhotos(1);

    expect(screen.getByText('Your phone is out of storage')).toBeOnTheScreen();
  });
});
