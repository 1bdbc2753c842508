import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photo-library';

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async requestPermission() {
      const isWriteOnly = true;
      return (await requestPermissionsAsync(isWriteOnly)).granted;
    },
    async saveImage(fileUri) {
      // Passing an album would require read access.
      await Asset.create(fileUri);
    },
  };
}
