import {io} from 'socket.io-client';

import type {LiveUpdateService} from './types';

export const liveUpdates: LiveUpdateService = {
  subscribe({url, token, onConnect, onChange}) {
    const socket = io(url, {
      transports: ['websocket'],
      auth: {token},
      forceNew: true,
    });
    socket.on('connect', onConnect);
    socket.on('change', onChange);
    return () => socket.disconnect();
  },
};
