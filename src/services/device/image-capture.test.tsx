import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceImageCapture } from './image-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('PNG bytes')) }));

const OPTIONS = { pixelWidth: 1080, pixelHeight: 1920, fileName: 'The Salt Orchard.png' };

it.each(Platform.select({ ios: [2, 3], android: [2, 2.625, 3] }))(
  'requests exactly 1080 x 1920 pixels at pixel ratio %d',
  async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    await createDeviceImageCapture().capturePng({}, OPTIONS);

    // The iOS renderer multiplies the size by the screen scale; Android uses it as the bitmap size.
    const nativeScale = Platform.select({ ios: pixelRatio, android: 1 });
    const { width, height } = captureRef.mock.lastCall[1];
    expect([width * nativeScale, height * nativeScale]).toEqual([1080, 1920]);
  },
);

it('writes the decoded image under the given file name', async () => {
  const file = new File(await createDeviceImageCapture().capturePng({}, OPTIONS));
  expect(file.name).toBe('The Salt Orchard.png');
  expect(await file.text()).toBe('PNG bytes');
});
