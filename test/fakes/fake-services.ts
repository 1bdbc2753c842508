import type { Services } from '@/services/services';

import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeErrorLog, type FakeErrorLog } from './fake-error-log';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeFlagStorage, type FakeFlagStorage } from './fake-flag-storage';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeIdGenerator } from './fake-id-generator';
import { createFakeImageCapture, type FakeImageCapture } from './fake-image-capture';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fake-photo-library';
import { createFakeReminders, type FakeReminders } from './fake-reminders';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createFakeStorage, type FakeStorage } from './fake-storage';
import { createFakeSystem, type FakeSystem } from './fake-system';
import { createFakeWidgetBridge, type FakeWidgetBridge } from './fake-widget-bridge';

export interface FakeServices extends Services {
  storage: FakeStorage;
  flagStorage: FakeFlagStorage;
  clock: FakeClock;
  widgetBridge: FakeWidgetBridge;
  imageCapture: FakeImageCapture;
  sharing: FakeSharing;
  photoLibrary: FakePhotoLibrary;
  files: FakeFiles;
  haptics: FakeHaptics;
  system: FakeSystem;
  reminders: FakeReminders;
  logError: FakeErrorLog;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    storage: createFakeStorage(),
    flagStorage: createFakeFlagStorage(),
    clock: createFakeClock(),
    generateId: createFakeIdGenerator(),
    widgetBridge: createFakeWidgetBridge(),
    imageCapture: createFakeImageCapture(),
    sharing: createFakeSharing(),
    photoLibrary: createFakePhotoLibrary(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(),
    reminders: createFakeReminders(),
    logError: createFakeErrorLog(),
    ...overrides,
  };
}
