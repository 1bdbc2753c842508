import type { View } from 'react-native';

export interface CaptureOptions {
  pixelWidth: number;
  pixelHeight: number;
  fileName: string;
}

export interface ImageCapture {
  /** Renders `view` to a temporary PNG file of exactly the given pixel size, and returns its URI. */
  capturePng(view: View, options: CaptureOptions): Promise<string>;
}
