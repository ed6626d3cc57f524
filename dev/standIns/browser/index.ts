import {liveUpdates} from '../../../src/services/liveUpdates';
import type {
  DeviceServices,
  KeyValueStorage,
  NetworkService,
} from '../../../src/services/types';
import {createCamera} from './camera';
import {DatePicker} from './DatePicker';
import {documents, photoPicker} from './files';
import {links} from './links';
import {createPhotoFiles} from './photoFiles';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const network: NetworkService = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    camera: await createCamera(),
    photoPicker,
    photoFiles: await createPhotoFiles(),
    storage,
    network,
    liveUpdates,
    haptics: {trigger: () => undefined},
    links,
    documents,
    DatePicker,
  };
}
