import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import plist from '@expo/plist';

import { APP_URL_SCHEME } from '@/domain/route-paths';
import { WIDGET_APP_GROUP } from '@/domain/widget-types';

import { ROOT_DIRECTORY } from '../expo-cli';
import { assertIncludes, findCaptures, readText } from './source-files';

const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': [WIDGET_APP_GROUP] };

export function registerIosProjectChecks(prebuildDirectory: string): void {
  // The spread replaces the parser's null prototype, which strict equality compares.
  const readPlist = (relativePath: string): Record<string, unknown> => ({
    ...plist.parse(readText(prebuildDirectory, 'ios', relativePath)),
  });
  const xcodeProject = readText(prebuildDirectory, 'ios/Inkpace.xcodeproj/project.pbxproj');

  void describe('iOS project', () => {
    void it('embeds the widget extension in the app', () => {
      assertIncludes(xcodeProject, 'productType = "com.apple.product-type.app-extension";');
      assertIncludes(xcodeProject, 'ProgressWidget.appex in Embed Foundation Extensions');
      assertIncludes(
        readText(prebuildDirectory, 'targets/widget/Info.plist'),
        'com.apple.widgetkit-extension',
      );
    });

    void it('builds the extension for iOS 17 with its entitlements, in both configurations', () => {
      const widgetSettings = findCaptures(xcodeProject, /buildSettings = \{([^]*?)\n\t\t\t\};/g)
        .map(([settings]) => settings)
        .filter((settings) => settings.includes('PRODUCT_BUNDLE_IDENTIFIER = app.inkpace.widget;'));
      assert.equal(widgetSettings.length, 2);
      for (const settings of widgetSettings) {
        assert.match(settings, /IPHONEOS_DEPLOYMENT_TARGET = 17(\.0)?;/);
        assertIncludes(settings, 'CODE_SIGN_ENTITLEMENTS = .targets/ProgressWidget/generated.entitlements;');
      }
    });

    void it('gives the app the app group and no push or other entitlement', () => {
      assert.deepEqual(readPlist('Inkpace/Inkpace.entitlements'), APP_GROUP_ENTITLEMENTS);
    });

    void it('gives the extension the same app group', () => {
      assert.deepEqual(readPlist('.targets/ProgressWidget/generated.entitlements'), APP_GROUP_ENTITLEMENTS);
    });

    void it("handles the scheme of the widget's links", () => {
      assertIncludes(JSON.stringify(readPlist('Inkpace/Info.plist').CFBundleURLTypes), `"${APP_URL_SCHEME}"`);
    });

    // App Store Connect rejects a binary that links photo-reading code without the second key (ITMS-90683).
    void it('declares both photo purpose strings', () => {
      const photoKeys = Object.keys(readPlist('Inkpace/Info.plist')).filter((key) =>
        key.startsWith('NSPhotoLibrary'),
      );
      assert.deepEqual(photoKeys.sort(), [
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    void it('requests add-only access to photos', () => {
      const source = readText(ROOT_DIRECTORY, 'src/services/device/photo-library.ts');
      assertIncludes(source, 'const isWriteOnly = true;');
      assert.deepEqual(
        findCaptures(source, /requestPermissionsAsync\((.*?)\)/g).map(([argument]) => argument),
        ['isWriteOnly'],
      );
    });

    void it('declares no background modes', () => {
      assert.equal(readPlist('Inkpace/Info.plist').UIBackgroundModes, undefined);
    });

    void it('bundles a privacy manifest with no collected data and no tracking', () => {
      const manifest = readPlist('Inkpace/PrivacyInfo.xcprivacy');
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
      assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
      assert.equal(manifest.NSPrivacyTracking, false);
      assertIncludes(xcodeProject, 'PrivacyInfo.xcprivacy in Resources');
    });
  });
}
