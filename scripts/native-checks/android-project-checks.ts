import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, it } from 'node:test';

import { APP_URL_SCHEME } from '@/domain/route-paths';

import { assertIncludes, findCaptures, KOTLIN_DIRECTORY, readText } from './source-files';

const PERMISSION_PREFIX = 'android.permission.';

/** Returns the permissions that `manifest` requests, and those that it removes from lower-priority manifests. */
function listPermissions(manifest: string): { requested: string[]; removed: string[] } {
  const permissions = findCaptures(manifest, /<uses-permission android:name="(.+?)"(.*?)\/>/g).map(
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

export function registerAndroidProjectChecks(prebuildDirectory: string): void {
  const readManifest = (sourceSet: string): string =>
    readText(prebuildDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  const mainManifest = readManifest('main');
  const mainPermissions = listPermissions(mainManifest);
  const releasePermissions = listPermissions(readManifest('release'));
  const receiver = findCaptures(mainManifest, /(<receiver [^]*?<\/receiver>)/g)
    .map(([element]) => element)
    .join('');

  void describe('Android project', () => {
    void it('registers the provider class as a receiver that is not exported', () => {
      assertIncludes(
        receiver,
        'android:name="app.inkpace.widget.ProgressWidgetProvider" android:exported="false"',
      );
      assert.match(
        readText(KOTLIN_DIRECTORY, 'ProgressWidgetProvider.kt'),
        /^package app\.inkpace\.widget\n[^]*\nclass ProgressWidgetProvider /,
      );
    });

    void it('attaches the provider metadata to the receiver', () => {
      assertIncludes(
        receiver,
        'android:name="android.appwidget.provider" android:resource="@xml/progress_widget_info"',
      );
    });

    void it('updates the widget after a reboot, an app update, a clock change and a time zone change', () => {
      assert.deepEqual(
        findCaptures(receiver, /<action android:name="(.+?)"/g).map(([action]) => action),
        [
          'android.appwidget.action.APPWIDGET_UPDATE',
          'android.intent.action.BOOT_COMPLETED',
          'android.intent.action.MY_PACKAGE_REPLACED',
          'android.intent.action.TIME_SET',
          'android.intent.action.TIMEZONE_CHANGED',
        ],
      );
    });

    void it('autolinks the widget module', () => {
      const output = execFileSync(
        'npx',
        ['--no', 'expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
        { cwd: prebuildDirectory, encoding: 'utf8' },
      );
      assertIncludes(output, '"app.inkpace.widget.ProgressWidgetModule"');
    });

    void it("handles the scheme of the widget's links", () => {
      assertIncludes(mainManifest, `<data android:scheme="${APP_URL_SCHEME}"/>`);
    });

    void it('removes INTERNET from the release build only', () => {
      assert.ok(releasePermissions.removed.includes('INTERNET'));
      assert.ok(mainPermissions.requested.includes('INTERNET'));
      assert.ok(!listPermissions(readManifest('debug')).removed.includes('INTERNET'));
    });

    void it('requests no other permissions in the release build', () => {
      const permissions = mainPermissions.requested.filter(
        (name) => !releasePermissions.removed.includes(name),
      );
      assert.deepEqual(
        [...permissions, ...releasePermissions.requested],
        ['RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
      );
    });

    void it('removes the photo-read and push permissions that libraries request', () => {
      assert.deepEqual(mainPermissions.removed, [
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'com.google.android.c2dm.permission.RECEIVE',
      ]);
    });

    void it('limits the storage permission to API 29', () => {
      assertIncludes(
        mainManifest,
        'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace="android:maxSdkVersion"',
      );
    });
  });
}
