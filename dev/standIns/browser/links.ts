import type {LinkService} from '../../../src/services/types';
import {updateSettings} from './settings';

// Also named in marketplace-return.html, which posts the deep link.
const DEEP_LINK_CHANNEL = 'flipstack-deep-links';

export const links: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'popup,width=420,height=760');
  },
  /** Simulates allowing the camera in Settings and returning to the app. */
  async openAppSettings() {
    updateSettings({cameraPermission: 'granted'});
    document.dispatchEvent(new Event('visibilitychange'));
  },
  getInitialUrl: async () => null,
  subscribe(listener) {
    const channel = new BroadcastChannel(DEEP_LINK_CHANNEL);
    channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
    return () => channel.close();
  },
};
