import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {DocumentTooLargeError} from '../errors';
import type {DocumentService} from '../types';

// Android's share provider exposes the cache directory only.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function deleteSharedFile(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({type: [types.csv, types.plainText].flat()});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

function assertSizeWithinLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new DocumentTooLargeError(sizeBytes, maxBytes);
  }
}

export const documents: DocumentService = {
  async shareCsv({fileName, text}) {
    await deleteSharedFile();
    await mkdir(SHARE_DIRECTORY);
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await writeFile(path, text, 'utf8');
    const result = await Share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
    return result.success;
  },

  deleteSharedFile,

  async pickTextDocument(maxBytes) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    assertSizeWithinLimit(document.size ?? 0, maxBytes);
    // Android returns a content:// URI. The fixed name needs no URL decoding.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: 'import.txt'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    try {
      // Some providers report no size before the copy.
      assertSizeWithinLimit((await stat(copy.localUri)).size, maxBytes);
      return {
        fileName: document.name ?? 'import.txt',
        base64: await readFile(copy.localUri, 'base64'),
      };
    } finally {
      await unlink(copy.localUri);
    }
  },
};
