import type { StoredData } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { createAppStore, type AppStore } from '@/stores/app-store';

import { createFakeClock } from '../fakes/fake-clock';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { createFakeStorage } from '../fakes/fake-storage';

/** Creates a store on fake services that hold `data`, and loads it at 12:00 on `today` (default 2027-01-04). */
export async function createTestStore(
  data: Partial<StoredData> = {},
  today?: LocalDate,
): Promise<{ store: AppStore; services: FakeServices }> {
  const services = createFakeServices({ storage: createFakeStorage(data), clock: createFakeClock(today) });
  const store = createAppStore(services);
  await store.load();
  if (store.getState().loadStatus !== 'ready') throw services.logError.errors[0];
  return { store, services };
}
