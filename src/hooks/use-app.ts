import { useStore } from 'zustand';

import type { LocalDate } from '@/domain/local-date';
import { useAppContext } from '@/providers/app-context';
import type { Services } from '@/services/services';
import type { AppState } from '@/stores/app-state';
import type { AppStore } from '@/stores/app-store';
import type { DeviceFlags } from '@/stores/flags-store';
import type { OverlayState } from '@/stores/overlay-store';

export function useServices(): Services {
  return useAppContext().services;
}

/** Returns the store that actions take as their first argument. It causes no render. */
export function useAppStore(): AppStore {
  return useAppContext().appStore;
}

export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), select);
}

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

export function useDeviceFlags<Selection>(select: (flags: DeviceFlags) => Selection): Selection {
  return useStore(useAppContext().flagsStore, select);
}

export function useOverlayState<Selection>(select: (state: OverlayState) => Selection): Selection {
  return useStore(useAppContext().overlayStore, select);
}

export function useShowToast(): OverlayState['showToast'] {
  return useOverlayState((state) => state.showToast);
}
