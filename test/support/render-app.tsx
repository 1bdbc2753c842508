import { act, renderRouter, screen } from 'expo-router/testing-library';

import type { StoredData } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { AppProviders } from '@/providers/AppProviders';

import { createFakeClock } from '../fakes/fake-clock';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { createFakeStorage } from '../fakes/fake-storage';

/** Longer than the app's animations and shorter than a toast. */
const ANIMATION_TIMEOUT_MS = 1_000;
const TIMER_STEP_COUNT = 10;

export interface RenderAppOptions {
  data?: Partial<StoredData>;
  /** The clock starts at 12:00 on this date, 2027-01-04 by default. */
  today?: LocalDate;
  path?: string;
  /** Replaces individual fakes. `storage` takes precedence over `data`, and `clock` over `today`. */
  services?: Partial<FakeServices>;
}

/** Advances the fake timers, and applies the promise callbacks and renders that follow. */
export async function advanceTimers(durationMs = ANIMATION_TIMEOUT_MS): Promise<void> {
  // React commits only when an act() ends, and each commit can start further timers.
  for (let stepIndex = 0; stepIndex < TIMER_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / TIMER_STEP_COUNT));
  }
}

/** Renders the real routes on fake services and fake timers. Resolves once the stored data has loaded. */
export async function renderApp(options: RenderAppOptions = {}): Promise<FakeServices> {
  const services = createFakeServices({
    storage: createFakeStorage(options.data),
    clock: createFakeClock(options.today),
    ...options.services,
  });
  renderRouter('./app', {
    initialUrl: options.path ?? '/',
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTimers();
  return services;
}

/** Unmounts the app and renders it again on the same services. Only what they store survives. */
export async function restartApp(services: FakeServices, path?: string): Promise<void> {
  screen.unmount();
  await renderApp({ services, path });
}
