import html2canvas from 'html2canvas';

import type { ImageCapture } from '@/services/image-capture';

import { createTemporaryFile } from './temporary-files';

export function createPreviewImageCapture(): ImageCapture {
  return {
    async capturePng(view, { pixelWidth, pixelHeight, fileName }) {
      // On react-native-web, the ref of a View is its DOM element.
      if (!(view instanceof HTMLElement)) throw new Error('view is not an HTMLElement');
      const scale = pixelWidth / view.getBoundingClientRect().width;
      const renderedCanvas = await html2canvas(view, { scale, logging: false });

      // html2canvas rounds the element's size, so its canvas can differ from the requested size by a pixel or two.
      const canvas = new OffscreenCanvas(pixelWidth, pixelHeight);
      canvas.getContext('2d')?.drawImage(renderedCanvas, 0, 0, pixelWidth, pixelHeight);
      return createTemporaryFile(fileName, await canvas.convertToBlob({ type: 'image/png' }));
    },
  };
}
