import * as ImagePicker from 'expo-image-picker';

import { imagePickerAdapter } from './imagePickerAdapter';

const mockResize = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: { cache: 'cache' },
  Directory: jest.fn((parent, name) => ({
    exists: name === 'ImagePicker',
    delete: () => mockDeleteDirectory(`${parent}/${name}`),
  })),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `copy.${format}` }) }),
    }),
  },
}));

beforeEach(jest.clearAllMocks);

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('a photo of %i by %i becomes a bounded JPEG', async (width, height, resizeCalls) => {
  const assets = [{ uri: 'photo.heic', width, height }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const photo = await imagePickerAdapter.pickPhoto('library');

  expect(photo).toMatchObject({ uri: 'copy.jpeg', mimeType: 'image/jpeg' });
  expect(mockResize.mock.calls).toEqual(resizeCalls);
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePickerAdapter.pickPhoto('library')).toBeNull();
});

test('a refused camera rejects with its own code', async () => {
  await expect(imagePickerAdapter.pickPhoto('camera')).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('erasing photos deletes the cache directories that exist', async () => {
  await imagePickerAdapter.erasePhotos();

  expect(mockDeleteDirectory.mock.calls).toEqual([['cache/ImagePicker']]);
});
