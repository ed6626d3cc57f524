import {DocumentTooLargeError} from '../../../src/services/errors';
import type {
  DocumentService,
  PhotoPickerService,
} from '../../../src/services/types';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = isMultiple;
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const photoPicker: PhotoPickerService = {
  async pickPhotos(maxCount) {
    const files = await chooseFiles('image/*,.heic', maxCount > 1);
    return files
      .slice(0, maxCount)
      .map(file => ({uri: URL.createObjectURL(file)}));
  },
};

export const documents: DocumentService = {
  async shareCsv({fileName, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: 'text/csv'}));
    link.download = fileName;
    link.click();
    return true;
  },
  deleteSharedFile: async () => undefined,
  async pickTextDocument(maxBytes) {
    const [file] = await chooseFiles('.csv,.tsv,.txt', false);
    if (!file) {
      return null;
    }
    if (file.size > maxBytes) {
      throw new DocumentTooLargeError(file.size, maxBytes);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    const byteString = Array.from(bytes, byte => String.fromCharCode(byte));
    return {fileName: file.name, base64: btoa(byteString.join(''))};
  },
};
