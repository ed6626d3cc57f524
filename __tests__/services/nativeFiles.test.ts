import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as documentPicker from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import {DocumentTooLargeError} from '../../src/services/errors';
import {documents} from '../../src/services/native/documents';
import {photoFiles} from '../../src/services/native/photoFiles';
import {photoPicker} from '../../src/services/native/photoPicker';

// The modules need native code. jest.mocked checks each value against their types.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {csv: ['text/csv'], plainText: 'text/plain'},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const fs = jest.mocked(fileSystem);

beforeEach(() => jest.resetAllMocks());

describe('photoFiles', () => {
  it('moves a photo to the document directory and returns only its name', async () => {
    const fileName = await photoFiles.storePhoto({uri: 'file:///tmp/a.jpg'});

    expect(fileName).toMatch(/^[\w-]+\.jpg$/);
    expect(fs.moveFile).toHaveBeenCalledWith(
      'file:///tmp/a.jpg',
      `/documents/photos/${fileName}`,
    );
  });

  it('does not unlink a file that is already gone', async () => {
    fs.exists.mockResolvedValue(false);

    await photoFiles.deleteFile('a.jpg');

    expect(fs.unlink).not.toHaveBeenCalled();
  });

  it('uploads by URI, with the type that Android requires', () => {
    const append = jest.spyOn(FormData.prototype, 'append').mockReturnValue();

    photoFiles.createUploadForm('image', 'a.jpg');

    expect(append).toHaveBeenCalledWith('image', {
      uri: 'file:///documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('photoPicker', () => {
  const launchPicker = jest.mocked(launchImageLibrary);

  it('returns no more than maxCount photos, in order', async () => {
    launchPicker.mockResolvedValue({
      assets: [{uri: 'a'}, {uri: 'b'}, {uri: 'c'}],
    });

    expect(await photoPicker.pickPhotos(2)).toEqual([{uri: 'a'}, {uri: 'b'}]);
  });

  it('stays within the selection limit of Android’s picker', async () => {
    launchPicker.mockResolvedValue({didCancel: true});

    await photoPicker.pickPhotos(1000);

    expect(launchPicker.mock.lastCall?.[0].selectionLimit).toBe(100);
  });

  it('rejects when the picker reports an error', async () => {
    launchPicker.mockResolvedValue({errorCode: 'others'});

    await expect(photoPicker.pickPhotos(2)).rejects.toThrow('others');
  });
});

describe('documents', () => {
  function mockPickedDocument(sizeBytes: number) {
    const document: Partial<documentPicker.DocumentPickerResponse> = {
      uri: 'content://1',
      name: 'sales.csv',
      size: null,
    };
    const stats: Partial<fileSystem.StatResultT> = {size: sizeBytes};
    jest
      .mocked(documentPicker.pick)
      .mockResolvedValue([document as documentPicker.DocumentPickerResponse]);
    jest
      .mocked(documentPicker.keepLocalCopy)
      .mockResolvedValue([
        {status: 'success', sourceUri: 'content://1', localUri: 'file:///copy'},
      ]);
    fs.stat.mockResolvedValue(stats as fileSystem.StatResultT);
    fs.readFile.mockResolvedValue('cm93cw==');
  }

  it('shares a CSV from the cache directory', async () => {
    jest.mocked(Share.open).mockResolvedValue({success: true, message: ''});

    await documents.shareCsv({fileName: 'sales.csv', text: 'date'});

    expect(fs.writeFile).toHaveBeenCalledWith(
      '/cache/shared/sales.csv',
      'date',
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/sales.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the shared file with its directory', async () => {
    fs.exists.mockResolvedValue(true);

    await documents.deleteSharedFile();

    expect(fs.unlink).toHaveBeenCalledWith('/cache/shared');
  });

  it('reads a picked document and deletes its copy', async () => {
    mockPickedDocument(11);

    const document = await documents.pickTextDocument(100);

    expect(document).toEqual({fileName: 'sales.csv', base64: 'cm93cw=='});
    expect(fs.readFile).toHaveBeenCalledWith('file:///copy', 'base64');
    expect(fs.unlink).toHaveBeenCalledWith('file:///copy');
  });

  it('refuses a document above maxBytes', async () => {
    mockPickedDocument(101);

    await expect(documents.pickTextDocument(100)).rejects.toThrow(
      DocumentTooLargeError,
    );
  });

  it('returns null when the picker is cancelled', async () => {
    const code = documentPicker.errorCodes.OPERATION_CANCELED;
    jest.mocked(documentPicker.pick).mockRejectedValue({code});

    expect(await documents.pickTextDocument(100)).toBeNull();
  });
});
