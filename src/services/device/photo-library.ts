import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photo-library';

/**
 * Android finds no MIME type for a URI whose file name has unescaped punctuation such as an apostrophe,
 * and MediaStore then rejects the file.
 */
function escapeFileName(fileUri: string): string {
  return fileUri.replace(
    /[!$&'+,;=@~](?=[^/]*$)/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    async requestPermission() {
      const isWriteOnly = true;
      return (await requestPermissionsAsync(isWriteOnly)).granted;
    },
    async saveImage(fileUri) {
      // Passing an album would require read access.
      await Asset.create(escapeFileName(fileUri));
    },
  };
}
