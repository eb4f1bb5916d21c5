import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';
import type { ImagePickResult, ReceiptImageStore } from '../types/adapters';
import type { FileSystem } from './fileSystem';
import type { PhonePlatform } from './platform';

interface ReceiptImageStoreDependencies {
  platform: PhonePlatform;
  fileSystem: FileSystem;
  launchImageLibrary(
    options: ImageLibraryOptions,
  ): Promise<ImagePickerResponse>;
}

/**
 * The names that the camera and the picker write. Deletion goes by name because
 * the Android picker and a failed capture leave files whose URI is never returned.
 */
const IMAGE_NAME_PATTERNS: Record<PhonePlatform, RegExp> = {
  android: /^(VisionCamera_|rn_image_picker_lib_temp_)/,
  ios: /\.(jpe?g|png|gif|heic)$/i,
};

export function createReceiptImageStore({
  platform,
  fileSystem,
  launchImageLibrary,
}: ReceiptImageStoreDependencies): ReceiptImageStore {
  return {
    async pickImages(selectionLimit): Promise<ImagePickResult> {
      // The picker on older Android versions ignores `selectionLimit`; the caller checks it.
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit,
      });
      return convertPickerResponse(response);
    },

    async deleteReceiptImages(): Promise<void> {
      // On Android this is the cache directory, which other libraries share.
      const items = await fileSystem.readDir(fileSystem.TemporaryDirectoryPath);
      const images = items.filter(
        item => item.isFile() && IMAGE_NAME_PATTERNS[platform].test(item.name),
      );
      await Promise.all(images.map(image => fileSystem.unlink(image.path)));
    },
  };
}

function convertPickerResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): ImagePickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  }
  // An image that failed to load or decode has width 0 (iOS) or -1 (Android).
  const uris = assets.flatMap(({ uri, width = 0 }) =>
    uri && width > 0 ? [uri] : [],
  );
  // Omitting one page would omit its items without notice.
  return uris.length > 0 && uris.length === assets.length
    ? { status: 'picked', uris }
    : { status: 'failed' };
}
