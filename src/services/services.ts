import type { Storage } from '@/storage/storage';

import type { Clock } from './clock';
import type { Files } from './files';
import type { FlagStorage } from './flag-storage';
import type { Haptics } from './haptics';
import type { ImageCapture } from './image-capture';
import type { PhotoLibrary } from './photo-library';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { WidgetBridge } from './widget-bridge';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  storage: Storage;
  flagStorage: FlagStorage;
  clock: Clock;
  generateId: () => string;
  widgetBridge: WidgetBridge;
  imageCapture: ImageCapture;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  files: Files;
  haptics: Haptics;
  system: System;
  reminders: Reminders;
  /** Writes an error that the app handled to the device log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}
