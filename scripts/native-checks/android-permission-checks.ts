import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { runAndroidAutolinking } from './autolinking';
import { assertIncludes, findCaptures, readText } from './source-files';

const PERMISSION_PREFIX = 'android.permission.';

/** Returns the permissions that `manifest` requests, and those that it removes from lower-priority manifests. */
function listPermissions(manifest: string): { requested: string[]; removed: string[] } {
  const permissions = findCaptures(manifest, /<uses-permission[^>]*?android:name="(.+?)"([^>]*)>/g).map(
    ([name, attributes]) => ({
      name: name.replace(PERMISSION_PREFIX, ''),
      isRemoved: attributes.includes('tools:node="remove"'),
    }),
  );
  return {
    requested: permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name),
    removed: permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name),
  };
}

/** Concatenates the autolinked libraries' manifests. Those of their Maven dependencies require Gradle. */
function readLibraryManifests(prebuildDirectory: string): string {
  return (['resolve', 'react-native-config'] as const)
    .flatMap((command) =>
      findCaptures(runAndroidAutolinking(prebuildDirectory, command), /"sourceDir":"(.+?)"/g),
    )
    .map(([sourceDirectory]) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath))
    .join('\n');
}

export function registerAndroidPermissionChecks(prebuildDirectory: string): void {
  const readManifest = (sourceSet: string): string =>
    readText(prebuildDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  const mainPermissions = listPermissions(readManifest('main'));
  const releasePermissions = listPermissions(readManifest('release'));

  void describe('Android permissions', () => {
    void it('removes INTERNET from the release build only', () => {
      assert.ok(releasePermissions.removed.includes('INTERNET'));
      assert.ok(mainPermissions.requested.includes('INTERNET'));
      assert.ok(!listPermissions(readManifest('debug')).removed.includes('INTERNET'));
    });

    void it("requests only the documented permissions in the release build, including the libraries'", () => {
      const permissions = new Set([
        ...releasePermissions.requested,
        ...mainPermissions.requested,
        ...listPermissions(readLibraryManifests(prebuildDirectory)).requested,
      ]);
      for (const name of [...releasePermissions.removed, ...mainPermissions.removed])
        permissions.delete(name);
      assert.deepEqual([...permissions].sort(), [
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    for (const name of [
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'READ_APP_BADGE',
    ]) {
      void it(`removes ${name}, which a Maven dependency requests`, () => {
        assert.ok(mainPermissions.removed.includes(name));
      });
    }

    void it('limits the storage permission to API 29', () => {
      assertIncludes(
        readManifest('main'),
        'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace="android:maxSdkVersion"',
      );
    });
  });
}
