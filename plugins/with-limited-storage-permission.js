const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/**
 * Limits the storage permission, which implies read access, to API 29 and earlier.
 * From API 30, expo-media-library adds a photo through MediaStore without a permission.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== WRITE_PERMISSION) continue;
      attributes['android:maxSdkVersion'] = '29';
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
    return manifestConfig;
  });
};
