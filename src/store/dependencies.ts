import type {DeviceServices} from '../services/types';

/** The extra argument of every thunk, listener and base query. */
export interface StoreDependencies {
  apiBaseUrl: string;
  deviceServices: DeviceServices;
  /** Defaults to the global `fetch`. */
  fetchFn?: typeof fetch;
}
