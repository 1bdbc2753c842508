import type { Services } from '@/services/services';
import { createTaskQueue } from '@/storage/task-queue';

import type { AppState } from './app-state';
import type { AppStore } from './app-store';

interface StoreSync {
  /** Requests a run without a store change. */
  requestSync: () => void;
  stopSync: () => void;
}

/**
 * Calls `syncState` with the loaded state, now and after each store change. Runs never overlap,
 * and a rejection goes to `logError`, so it cannot fail the commit that caused the run.
 */
export function startStoreSync(
  store: AppStore,
  syncState: (state: AppState) => Promise<void>,
  logError: Services['logError'],
): StoreSync {
  const enqueueTask = createTaskQueue();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function syncCurrentState(): Promise<void> {
    const state = store.getState();
    if (state.loadStatus === 'ready') await syncState(state);
  }

  /** The timeout defers the work until React has rendered the change, and merges changes made in one task. */
  function requestSync(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => enqueueTask(syncCurrentState).catch(logError), 0);
  }

  const unsubscribe = store.subscribe(requestSync);
  requestSync();
  return {
    requestSync,
    stopSync() {
      unsubscribe();
      clearTimeout(timeoutId);
    },
  };
}
