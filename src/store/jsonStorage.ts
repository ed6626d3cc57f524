import type {KeyValueStorage} from '../services/types';

async function listKeys(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  return json === null ? undefined : JSON.parse(json);
}

export async function readJsonByPrefix<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Value[]> {
  const keys = await listKeys(storage, keyPrefix);
  const values = await Promise.all(
    keys.map(key => readJson<Value>(storage, key)),
  );
  return values.filter(value => value !== undefined);
}

export async function removeByPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> {
  const keys = await listKeys(storage, keyPrefix);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
