import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

// The app calls `system.hideSplashScreen` when its first screen is ready.
preventAutoHideAsync().catch(services.logError);

registerRootComponent(() => createElement(App, { services }));
