import { nativeApplicationVersion } from 'expo-application';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { Services } from '../services';
import type { System } from '../system';

export function createDeviceSystem(logError: Services['logError']): System {
  return {
    appVersion: nativeApplicationVersion ?? 'unknown',
    openSettings: () => Linking.openSettings(),
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
    setBackgroundColor(colorHex) {
      setBackgroundColorAsync(colorHex).catch(logError);
    },
    hideSplashScreen,
  };
}
