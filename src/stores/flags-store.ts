import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Appearance, Timestamp } from '@/domain/entities';
import type { LogMode } from '@/domain/log-draft';
import type { Services } from '@/services/services';

/** Device-local preferences. They are not part of a backup, and losing them loses no writing. */
export interface DeviceFlags {
  /** A copy of `Settings.appearance`, for the time before the database is loaded. */
  cachedAppearance: Appearance;
  /** The projects whose Log sheet opens in "New total" mode. */
  totalModeProjectIds: readonly string[];
  lastBackupExportAt: Timestamp | null;
}

export type FlagsStore = StoreApi<DeviceFlags>;

const DEFAULT_FLAGS: DeviceFlags = {
  cachedAppearance: 'system',
  totalModeProjectIds: [],
  lastBackupExportAt: null,
};

export function createFlagsStore({
  flagStorage,
  logError,
}: Pick<Services, 'flagStorage' | 'logError'>): FlagsStore {
  const store = createStore<DeviceFlags>()(
    persist(() => DEFAULT_FLAGS, {
      name: 'device-flags',
      storage: createJSONStorage(() => ({
        getItem: (key) => flagStorage.getItem(key),
        setItem: (key, value) => flagStorage.setItem(key, value).catch(logError),
        removeItem: (key) => flagStorage.removeItem(key).catch(logError),
      })),
    }),
  );
  // A flag that is set before the stored ones are read overwrites them with defaults, so they are written again.
  store.persist.onFinishHydration((flags) => store.setState(flags));
  return store;
}

export function getPreferredLogMode(store: FlagsStore, projectId: string): LogMode {
  return store.getState().totalModeProjectIds.includes(projectId) ? 'total' : 'delta';
}

export function setPreferredLogMode(store: FlagsStore, projectId: string, mode: LogMode): void {
  const otherIds = store.getState().totalModeProjectIds.filter((id) => id !== projectId);
  store.setState({ totalModeProjectIds: mode === 'total' ? [...otherIds, projectId] : otherIds });
}
