import type {
  KeyValueStorage,
  PhotoFileService,
} from '../../../src/services/types';

const FREE_BYTES = 8_000_000_000;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export interface MemoryPhotoFiles extends PhotoFileService {
  /** Maps each file name to its content, which is the source photo's URI. */
  files: Map<string, string>;
  isFull: boolean;
}

export function createMemoryPhotoFiles(): MemoryPhotoFiles {
  const files = new Map<string, string>();
  let storedCount = 0;
  const photoFiles: MemoryPhotoFiles = {
    files,
    isFull: false,
    async storePhoto(photo) {
      if (photoFiles.isFull) {
        throw new Error('ENOSPC: photoFiles.isFull is true');
      }
      storedCount += 1;
      const fileName = `photo-${storedCount}.jpg`;
      files.set(fileName, photo.uri);
      return fileName;
    },
    getUri: fileName => `file:///photos/${fileName}`,
    hasFile: async fileName => files.has(fileName),
    listFileNames: async () => [...files.keys()],
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    createUploadForm(fieldName, fileName) {
      const form = new FormData();
      form.append(fieldName, files.get(fileName) ?? '');
      return form;
    },
    getFreeBytes: async () => (photoFiles.isFull ? 0 : FREE_BYTES),
  };
  return photoFiles;
}
