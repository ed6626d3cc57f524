import type {KeyValueStorage} from '../../services/types';

// Android cannot read a value above about 2 MB. A UTF-16 code unit is at most
// 3 bytes of UTF-8, so this length stays under 1 MB.
const MAX_VALUE_LENGTH = 300_000;

/** Stores `value` as JSON, or removes the key's old value when it is too long. */
export function writeCacheValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  return json.length <= MAX_VALUE_LENGTH
    ? storage.setItem(key, json)
    : storage.removeItem(key);
}

/** The server can send cached data again, so a storage failure is not reported. */
export function ignoreCacheFailure(): undefined {
  return undefined;
}
