import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import { subscribeToForeground } from './foreground';

/**
 * Keeps `today` current: on foreground, and at the start of each minute, which covers the day boundary
 * as well as clock and time zone changes. Returns the function that stops it.
 */
export function startDateRefresh(
  store: AppStore,
  { clock, logError }: Pick<Services, 'clock' | 'logError'>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(): void {
    clearTimeout(timer);
    timer = setTimeout(refreshDate, (60 - clock.getLocalDateTime().second) * 1000);
  }

  function refreshDate(): void {
    store.refreshToday().catch(logError);
    scheduleRefresh();
  }

  const unsubscribeFromForeground = subscribeToForeground(refreshDate);
  scheduleRefresh();

  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}
