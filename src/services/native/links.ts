import {Linking} from 'react-native';

import type {LinkService} from '../types';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
