import type { FlagStorage } from '@/services/flag-storage';

import { createFailureInjector, type FailureInjector } from './failure-injector';

export interface FakeFlagStorage extends FlagStorage {
  items: Map<string, string>;
  failNext: FailureInjector<keyof FlagStorage>['failNext'];
}

export function createFakeFlagStorage(initialItems: Record<string, string> = {}): FakeFlagStorage {
  const { failNext, throwIfInjected } = createFailureInjector<keyof FlagStorage>();
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    failNext,
    async getItem(key) {
      throwIfInjected('getItem');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfInjected('setItem');
      items.set(key, value);
    },
    async removeItem(key) {
      throwIfInjected('removeItem');
      items.delete(key);
    },
  };
}
