const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_CLASS_NAME = 'app.inkpace.widget.ProgressWidgetProvider';

/** After the first, each action is an event that cancels the day-boundary alarm or changes the local date. */
const RECEIVER_ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

const RECEIVER = {
  // The system delivers its broadcasts to a receiver that is not exported; other apps cannot reach it.
  $: {
    'android:name': PROVIDER_CLASS_NAME,
    'android:exported': 'false',
    'android:label': '@string/progress_widget_label',
  },
  'intent-filter': [{ action: RECEIVER_ACTIONS.map((action) => ({ $: { 'android:name': action } })) }],
  'meta-data': [
    { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/progress_widget_info' } },
  ],
};

/**
 * Registers the Android widget of modules/progress-widget.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withProgressWidget(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== PROVIDER_CLASS_NAME,
    );
    application.receiver = [...otherReceivers, RECEIVER];
    AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.RECEIVE_BOOT_COMPLETED');
    return manifestConfig;
  });
};
