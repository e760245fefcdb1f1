import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { mayUseCamera } from './cameraPermission';
import { openImage } from './openImage';

import type { Images, PickResult } from '../ports';
import type { ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';

// iOS turns its own HEIC into JPEG only when the quality is below 1.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: Platform.OS === 'ios' ? 0.9 : 1,
};

function toResult({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  const uris = assets.flatMap(asset => asset.uri ?? []);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}

export const images: Images = {
  capture: async () => {
    // The picker never asks, and without the grant it fails or shows a black screen.
    const response = (await mayUseCamera()) && (await launchCamera(OPTIONS));
    return !response || response.errorCode
      ? { status: 'cameraRefused' }
      : toResult(response);
  },
  choose: async limit =>
    toResult(await launchImageLibrary({ ...OPTIONS, selectionLimit: limit })),
  open: uri => openImage(uri),
};
