import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';

import type { Services } from '@/services/services';

import { clearIndexedDb } from './indexed-db';
import { createPreviewClock } from './preview-clock';
import type { PreviewControls } from './preview-controls';
import { createPreviewFiles } from './preview-files';
import { createPreviewImageCapture } from './preview-image-capture';
import { createPreviewReminders } from './preview-reminders';
import { readPreviewSettings, updatePreviewSettings } from './preview-settings';
import { createPreviewStorage } from './preview-storage';
import { createPreviewSystem } from './preview-system';
import { downloadTemporaryFile } from './temporary-files';

export function createPreviewServices(): { services: Services; controls: PreviewControls } {
  const storage = createPreviewStorage();
  const reminders = createPreviewReminders();
  let widgetJson: string | null = null;

  const services: Services = {
    storage,
    // Its web build uses localStorage.
    flagStorage: AsyncStorage,
    clock: createPreviewClock(),
    generateId: () => generateUuid(),
    widgetBridge: {
      writeState: async (stateJson) => void (widgetJson = stateJson),
      removeState: async () => void (widgetJson = null),
    },
    imageCapture: createPreviewImageCapture(),
    sharing: { shareFile: downloadTemporaryFile },
    photoLibrary: {
      requestPermission: async () => !readPreviewSettings().deniedPermissions.photos,
      saveImage: downloadTemporaryFile,
    },
    files: createPreviewFiles(),
    haptics: { play: () => undefined },
    system: createPreviewSystem(),
    reminders,
    logError: (error) => console.warn(error),
  };

  const controls: PreviewControls = {
    getClockOverride: () => readPreviewSettings().clockOverride,
    setClockOverride: (clockOverride) => updatePreviewSettings({ clockOverride }),
    isPermissionDenied: (permission) => readPreviewSettings().deniedPermissions[permission],
    setPermissionDenied(permission, isDenied) {
      const { deniedPermissions } = readPreviewSettings();
      updatePreviewSettings({ deniedPermissions: { ...deniedPermissions, [permission]: isDenied } });
    },
    failNextWrite: storage.failNextWrite,
    failNextLoad: () => updatePreviewSettings({ shouldFailNextLoad: true }),
    replaceAllData: (data) => storage.write([{ type: 'replaceAll', data }]),
    async reset() {
      await clearIndexedDb();
      localStorage.clear();
    },
    getWidgetJson: () => widgetJson,
    getScheduledReminders: reminders.getScheduledReminders,
    simulateReminderTap: reminders.simulateTap,
  };

  return { services, controls };
}
