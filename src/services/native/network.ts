import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../types';

export const network: NetworkService = {
  // `isInternetReachable` probes a third party and is false on a LAN that
  // reaches our server, so only the link state is used. null means unknown.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
