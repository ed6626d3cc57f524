import type {NavigationState, PartialState} from '@react-navigation/native';

import type {KeyValueStorage} from '../../services/types';
import {readJson} from '../../store/jsonStorage';
import {getCacheKeyPrefix} from '../../store/storageKeys';

// The OS may end the app while the browser shows the consent page. The stack's
// routes are stored meanwhile, so that a cold start can restore them.

type Routes = PartialState<NavigationState>['routes'];

function getStorageKey(userId: string): string {
  return `${getCacheKeyPrefix(userId)}consentReturnRoutes`;
}

export function saveReturnRoutes(
  storage: KeyValueStorage,
  userId: string,
  routes: NavigationState['routes'],
): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(routes));
}

/** Reads and removes the routes. Undefined means that no consent is pending. */
export async function takeReturnRoutes(
  storage: KeyValueStorage,
  userId: string,
): Promise<Routes | undefined> {
  const routes = await readJson<Routes>(storage, getStorageKey(userId));
  await storage.removeItem(getStorageKey(userId));
  return routes;
}
