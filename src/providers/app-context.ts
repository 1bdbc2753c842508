import { createContext, use } from 'react';

import type { Services } from '@/services/services';
import type { AppStore } from '@/stores/app-store';
import type { FlagsStore } from '@/stores/flags-store';
import type { OverlayStore } from '@/stores/overlay-store';

export interface AppContextValue {
  services: Services;
  appStore: AppStore;
  flagsStore: FlagsStore;
  overlayStore: OverlayStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const contextValue = use(AppContext);
  if (!contextValue) throw new Error('useAppContext was called outside AppProviders');
  return contextValue;
}
