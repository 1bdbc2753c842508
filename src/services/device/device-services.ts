import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { createDeviceClock } from './clock';
import { createDeviceFiles } from './files';
import { generateId } from './generate-id';
import { createDeviceHaptics } from './haptics';
import { createDeviceImageCapture } from './image-capture';
import { createDevicePhotoLibrary } from './photo-library';
import { createDeviceReminders } from './reminders';
import { createDeviceSharing } from './sharing';
import { createDeviceStorage } from './storage';
import { createDeviceSystem } from './system';
import { createDeviceWidgetBridge } from './widget-bridge';

function logError(error: unknown): void {
  console.error(error);
}

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    flagStorage: AsyncStorage,
    clock: createDeviceClock(),
    generateId,
    widgetBridge: createDeviceWidgetBridge(),
    imageCapture: createDeviceImageCapture(),
    sharing: createDeviceSharing(),
    photoLibrary: createDevicePhotoLibrary(),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    system: createDeviceSystem(logError),
    reminders: createDeviceReminders(),
    logError,
  };
}
