import {createStore, del, entries, set} from 'idb-keyval';
import {v4 as createUuid} from 'uuid';

import type {PhotoFileService} from '../../../src/services/types';
import {getSettings} from './settings';

const FREE_BYTES = 8_000_000_000;

/** Keeps photos in IndexedDB, mirrored in memory because `getUri` is synchronous. */
export async function createPhotoFiles(): Promise<PhotoFileService> {
  const database = createStore('flipstack-photos', 'photos');
  const files = new Map<string, {blob: Blob; url: string}>();

  function addFile(fileName: string, blob: Blob) {
    files.set(fileName, {blob, url: URL.createObjectURL(blob)});
  }
  for (const [fileName, blob] of await entries<string, Blob>(database)) {
    addFile(fileName, blob);
  }

  return {
    async storePhoto(photo) {
      if (getSettings().isStorageFull) {
        throw new Error('standInSettings.isStorageFull is true');
      }
      const blob = await (await fetch(photo.uri)).blob();
      const fileName = `${createUuid()}.jpg`;
      await set(fileName, blob, database);
      addFile(fileName, blob);
      return fileName;
    },
    getUri: fileName => files.get(fileName)?.url ?? '',
    hasFile: async fileName => files.has(fileName),
    listFileNames: async () => [...files.keys()],
    async deleteFile(fileName) {
      files.delete(fileName);
      await del(fileName, database);
    },
    createUploadForm(fieldName, fileName) {
      const form = new FormData();
      form.append(fieldName, files.get(fileName)?.blob ?? new Blob(), fileName);
      return form;
    },
    getFreeBytes: async () => (getSettings().isStorageFull ? 0 : FREE_BYTES),
  };
}
