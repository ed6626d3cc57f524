/**
 * The version of every persisted value's format. Increment it for an
 * incompatible change, and migrate the outbox: it is the only stored data that
 * the server cannot send again.
 */
export const STORAGE_FORMAT_VERSION = 1;

export const SETTINGS_KEY_PREFIX = `v${STORAGE_FORMAT_VERSION}/settings/`;
export const OUTBOX_KEY_PREFIX = `v${STORAGE_FORMAT_VERSION}/outbox/`;
const CACHE_KEY_PREFIX = `v${STORAGE_FORMAT_VERSION}/cache/`;

export function getOutboxKeyPrefix(userId: string): string {
  return `${OUTBOX_KEY_PREFIX}${userId}/`;
}

export function getCacheKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}${userId}/`;
}
