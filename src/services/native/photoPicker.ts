import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPickerService} from '../types';

// Android's picker throws above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100;
const MAX_DIMENSION_PIXELS = 2400;

export const photoPicker: PhotoPickerService = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      maxWidth: MAX_DIMENSION_PIXELS,
      maxHeight: MAX_DIMENSION_PIXELS,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    // Android's document-picker fallback ignores selectionLimit.
    return (response.assets ?? [])
      .flatMap(({uri}) => (uri ? [{uri}] : []))
      .slice(0, maxCount);
  },
};
