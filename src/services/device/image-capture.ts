import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '../image-capture';
import { createTemporaryFile } from './temporary-files';

export function createDeviceImageCapture(): ImageCapture {
  return {
    async capturePng(view, { pixelWidth, pixelHeight, fileName }) {
      // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
      const pixelsPerUnit = Platform.select({ ios: PixelRatio.get(), default: 1 });
      const pngBase64 = await captureRef(view, {
        format: 'png',
        // Its own temporary file has a random name, which the share sheet would show.
        result: 'base64',
        width: pixelWidth / pixelsPerUnit,
        height: pixelHeight / pixelsPerUnit,
      });
      const file = createTemporaryFile(fileName);
      file.write(pngBase64, { encoding: 'base64' });
      return file.uri;
    },
  };
}
