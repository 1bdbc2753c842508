import type { System } from '@/services/system';

import appConfig from '../../app.json';

export function createPreviewSystem(): System {
  return {
    appVersion: appConfig.expo.version,
    openSettings: async () => window.alert('On a phone, this opens the system settings for Inkpace.'),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
    setBackgroundColor(colorHex) {
      document.documentElement.style.backgroundColor = colorHex;
    },
    // The preview has no splash screen.
    hideSplashScreen: () => undefined,
  };
}
