import type {DeviceServices} from '../services/types';
import type {SerialQueue} from '../utils/serialQueue';

export interface StoreOptions {
  apiBaseUrl: string;
  deviceServices: DeviceServices;
  /** Defaults to the global `fetch`. */
  fetchFn?: typeof fetch;
}

/** The extra argument of every thunk, listener and base query. */
export interface StoreDependencies extends StoreOptions {
  /** Orders every read and write of the stored outbox. */
  outboxLock: SerialQueue;
}
