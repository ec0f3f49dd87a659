import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PreconditionError } from '../utils/preconditionError';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'] };
// Where the two libraries write their copies of a photo, on both platforms.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PreconditionError('permission_denied', 'The camera permission is denied');
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

/** The server takes no HEIC and at most 10 MB. Encoding again also drops the photo's location. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

export const imagePickerAdapter = {
  /** Resolves to null if the driver cancels. The system's photo picker needs no permission. */
  async pickPhoto(source) {
    const result =
      source === 'camera'
        ? await launchCamera()
        : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
    if (result.canceled) return null;
    const { uri } = await convertToJpeg(result.assets[0]);
    return { uri, mimeType: 'image/jpeg', readBytes: () => new File(uri).arrayBuffer() };
  },

  async erasePhotos() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
