import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { APP_URL_SCHEME } from '@/domain/route-paths';

import { runAndroidAutolinking } from './autolinking';
import { assertIncludes, findCaptures, KOTLIN_DIRECTORY, readText } from './source-files';

export function registerAndroidProjectChecks(prebuildDirectory: string): void {
  const mainManifest = readText(prebuildDirectory, 'android/app/src/main/AndroidManifest.xml');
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

    void it('autolinks the widget module and the package of its launch intent listener', () => {
      const output = runAndroidAutolinking(prebuildDirectory, 'resolve');
      assertIncludes(output, '"app.inkpace.widget.ProgressWidgetModule"');
      assertIncludes(output, '"app.inkpace.widget.ProgressWidgetPackage"');
    });

    void it("handles the scheme of the widget's links", () => {
      assertIncludes(mainManifest, `<data android:scheme="${APP_URL_SCHEME}"/>`);
    });
  });
}
