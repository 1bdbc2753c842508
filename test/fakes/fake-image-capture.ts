import type { View } from 'react-native';

import type { CaptureOptions, ImageCapture } from '@/services/image-capture';

import { createFailureInjector, type FailureInjector } from './failure-injector';

export interface FakeImageCapture extends ImageCapture {
  captures: { view: View; options: CaptureOptions; fileUri: string }[];
  /** Runs during each capture, while the captured view is still mounted. */
  onCapture: ((view: View) => void) | null;
  failNext: FailureInjector<keyof ImageCapture>['failNext'];
}

export function createFakeImageCapture(): FakeImageCapture {
  const { failNext, throwIfInjected } = createFailureInjector<keyof ImageCapture>();
  const imageCapture: FakeImageCapture = {
    captures: [],
    onCapture: null,
    failNext,
    async capturePng(view, options) {
      throwIfInjected('capturePng');
      imageCapture.onCapture?.(view);
      const fileUri = `file:///temporary/${options.fileName}`;
      imageCapture.captures.push({ view, options, fileUri });
      return fileUri;
    },
  };
  return imageCapture;
}
