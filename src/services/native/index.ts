import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {liveUpdates} from '../liveUpdates';
import type {DeviceServices} from '../types';
import {camera} from './camera';
import {DatePicker} from './DatePicker';
import {documents} from './documents';
import {haptics} from './haptics';
import {links} from './links';
import {network} from './network';
import {photoFiles} from './photoFiles';
import {photoPicker} from './photoPicker';

export function createNativeServices(): DeviceServices {
  return {
    camera,
    photoPicker,
    photoFiles,
    storage: createAsyncStorage('flipstack'),
    network,
    liveUpdates,
    haptics,
    links,
    documents,
    DatePicker,
  };
}
