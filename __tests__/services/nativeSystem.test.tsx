import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {render} from '@testing-library/react-native';
import React from 'react';
import {Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {io} from 'socket.io-client';

import {liveUpdates} from '../../src/services/liveUpdates';
import {DatePicker} from '../../src/services/native/DatePicker';
import {haptics} from '../../src/services/native/haptics';
import {links} from '../../src/services/native/links';
import {network} from '../../src/services/native/network';

// The modules need native code. jest.mocked checks each value against their types.
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
}));
jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));
jest.mock('socket.io-client', () => ({io: jest.fn(() => ({on: jest.fn()}))}));

it.each<[NetInfoState['isConnected'], boolean]>([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  handleState({isConnected} as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('plays a light impact for the shutter', () => {
  haptics.trigger('shutter');

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

it('passes on the URL of a deep link', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, handleEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  handleEvent({url: 'flipstack://scan'});

  expect(listener).toHaveBeenCalledWith('flipstack://scan');
});

it('shows a date picker in the app’s theme', () => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};

  const view = render(
    <DatePicker isVisible isDark date={new Date()} {...handlers} />,
  );

  expect(view.UNSAFE_getByType(DateTimePickerModal).props).toMatchObject({
    mode: 'date',
    themeVariant: 'dark',
  });
});

it('connects live updates by WebSocket with the session token', () => {
  const handlers = {onConnect: jest.fn(), onChange: jest.fn()};

  liveUpdates.subscribe({
    url: 'https://api.example.com',
    token: 't',
    ...handlers,
  });

  expect(io).toHaveBeenCalledWith(
    'https://api.example.com',
    expect.objectContaining({transports: ['websocket'], auth: {token: 't'}}),
  );
});
