import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { LocalPhoto, PhotoPicker } from './types';

// Enough to show a scratch, at about 1 MB a photo.
const MAX_SIDE_PIXELS = 2592;

function convertAsset({ uri, fileName = 'photo.jpg', type = 'image/jpeg' }: Asset): LocalPhoto[] {
  return uri ? [{ uri, name: fileName, type }] : [];
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        maxWidth: MAX_SIDE_PIXELS,
        maxHeight: MAX_SIDE_PIXELS,
        // Below 1, the library encodes HEIC pictures as JPEG.
        quality: 0.8,
      });
      if (errorCode) {
        return { status: errorCode === 'permission' ? 'denied' : 'failed' };
      }
      return { status: 'picked', photos: assets.flatMap(convertAsset) };
    },
  };
}
