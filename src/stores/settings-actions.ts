import type { Settings } from '@/domain/entities';

import type { AppStore } from './app-store';

export async function updateSettings(store: AppStore, changedSettings: Partial<Settings>): Promise<void> {
  await store.commit(({ state }) => [
    { type: 'putSettings', settings: { ...state.settings, ...changedSettings } },
  ]);
}
