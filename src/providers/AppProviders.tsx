import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '@/services/services';
import { createAppStore } from '@/stores/app-store';
import { startDateRefresh } from '@/stores/date-refresh';
import { createFlagsStore } from '@/stores/flags-store';
import { createOverlayStore } from '@/stores/overlay-store';
import { startReminderSync } from '@/stores/reminder-sync';
import { startWidgetSync } from '@/stores/widget-sync';

import { AppContext, type AppContextValue } from './app-context';
import { AppearanceProvider } from './AppearanceProvider';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [contextValue] = useState<AppContextValue>(() => ({
    services,
    appStore: createAppStore(services),
    flagsStore: createFlagsStore(services),
    overlayStore: createOverlayStore(),
  }));
  const { appStore } = contextValue;

  useEffect(() => void appStore.load(), [appStore]);
  useEffect(() => startDateRefresh(appStore, services), [appStore, services]);
  useEffect(() => startWidgetSync(appStore, services), [appStore, services]);
  useEffect(() => startReminderSync(appStore, services), [appStore, services]);

  return (
    <AppContext value={contextValue}>
      <AppearanceProvider>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </AppearanceProvider>
    </AppContext>
  );
}
