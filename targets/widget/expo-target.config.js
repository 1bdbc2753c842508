const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'ProgressWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // `containerBackground(for:)` requires iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $accent: { light: '#CF7005', dark: '#FFB224' },
    $widgetBackground: { light: '#FFFFFF', dark: '#18181B' },
    accentText: { light: '#92520A', dark: '#FFC861' },
    dangerText: { light: '#BE123C', dark: '#FDA4AF' },
    successText: { light: '#047857', dark: '#4ADEA5' },
    textMuted: { light: '#66666F', dark: '#A1A1AA' },
  },
});
