import { ExtensionStorage } from '@bacons/apple-targets';
import { File, Paths, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { WIDGET_APP_GROUP, WIDGET_STATE_FILE_NAME } from '@/domain/widget-types';

import { updateAndroidWidgets } from '../../../modules/progress-widget';
import type { WidgetBridge } from '../widget-bridge';

interface WidgetHost {
  getStateDirectory(): Directory;
  requestRedraw(): Promise<void>;
}

const IOS_HOST: WidgetHost = {
  getStateDirectory() {
    const directory = Paths.appleSharedContainers[WIDGET_APP_GROUP];
    if (!directory) throw new Error(`The app is not entitled to the app group ${WIDGET_APP_GROUP}.`);
    return directory;
  },
  requestRedraw: async () => ExtensionStorage.reloadWidget(),
};

const ANDROID_HOST: WidgetHost = {
  // `Paths.document` is the app-private `Context.filesDir`, where the provider reads the file.
  getStateDirectory: () => Paths.document,
  requestRedraw: updateAndroidWidgets,
};

export function createDeviceWidgetBridge(): WidgetBridge {
  const host = Platform.select({ ios: IOS_HOST, default: ANDROID_HOST });
  const getFile = (fileName: string): File => new File(host.getStateDirectory(), fileName);

  return {
    async writeState(stateJson) {
      // `File.write` is not atomic, so the contents are complete before they get the name that widgets read.
      // `move` deletes the old file first; the redraw corrects a widget that reads in that interval.
      const temporaryFile = getFile(`${WIDGET_STATE_FILE_NAME}.tmp`);
      temporaryFile.write(stateJson);
      await temporaryFile.move(getFile(WIDGET_STATE_FILE_NAME), { overwrite: true });
      await host.requestRedraw();
    },
    async removeState() {
      const stateFile = getFile(WIDGET_STATE_FILE_NAME);
      if (stateFile.exists) stateFile.delete();
      await host.requestRedraw();
    },
  };
}
