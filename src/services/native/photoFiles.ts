import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';

import type {PhotoFileService} from '../types';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getUri(fileName: string): string {
  return `file://${getPath(fileName)}`;
}

function createPhotoDirectory(): Promise<void> {
  return mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
}

export const photoFiles: PhotoFileService = {
  async storePhoto(photo) {
    // Image views and the server detect the format from the content.
    const fileName = `${createUuid()}.jpg`;
    await createPhotoDirectory();
    await moveFile(photo.uri, getPath(fileName));
    return fileName;
  },
  getUri,
  hasFile: fileName => exists(getPath(fileName)),
  async listFileNames() {
    await createPhotoDirectory();
    return readdir(PHOTO_DIRECTORY);
  },
  async deleteFile(fileName) {
    if (await exists(getPath(fileName))) {
      await unlink(getPath(fileName));
    }
  },
  createUploadForm(fieldName, fileName) {
    const form = new FormData();
    // React Native streams the file from `uri`; Android requires `type`.
    form.append(fieldName, {
      uri: getUri(fileName),
      name: fileName,
      type: 'image/jpeg',
    });
    return form;
  },
  async getFreeBytes() {
    return (await getFSInfo()).freeSpace;
  },
};
