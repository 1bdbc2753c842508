import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { createDevicePhotoLibrary } from './photo-library';
import { createTemporaryFile } from './temporary-files';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

it('requests add-only access', async () => {
  expect(await createDevicePhotoLibrary().requestPermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

it.each(["Love's Labour, Lost!", '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~', '塩の果樹園 🎉'])(
  'saves the file for %j by a URI from which Android can read the extension',
  async (title) => {
    const { uri } = createTemporaryFile(`${title}.png`);
    await createDevicePhotoLibrary().saveImage(uri);

    const [savedUri] = Asset.create.mock.lastCall;
    // MimeTypeMap.getFileExtensionFromUrl accepts only these characters in a file name.
    expect(savedUri).toMatch(/\/[\w.()%-]+\.png$/);
    expect(decodeURIComponent(savedUri)).toBe(decodeURIComponent(uri));
  },
);
