import type { SnapshotStyle } from '@/domain/entities';

import type { AppStore } from './app-store';

/** Each commit is a database transaction, which is too slow for every keystroke or slider step. */
const DEBOUNCE_DELAY_MS = 300;

interface SnapshotStyleWriter {
  /** Stores `style` after the debounce delay, unless a later call replaces it. */
  scheduleWrite: (style: SnapshotStyle) => void;
  /** Starts the pending write now. A style whose write failed is still pending. */
  flushWrite: () => void;
}

export function createSnapshotStyleWriter(
  store: AppStore,
  onError: (error: unknown) => void,
): SnapshotStyleWriter {
  let latestStyle: SnapshotStyle | null = null;
  let isPending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushWrite(): void {
    clearTimeout(timer);
    const style = latestStyle;
    if (!isPending || !style) return;
    isPending = false;
    store
      .commit(() => [{ type: 'putSnapshotStyle', style }])
      .catch((error: unknown) => {
        if (style === latestStyle) isPending = true;
        onError(error);
      });
  }

  function scheduleWrite(style: SnapshotStyle): void {
    latestStyle = style;
    isPending = true;
    clearTimeout(timer);
    timer = setTimeout(flushWrite, DEBOUNCE_DELAY_MS);
  }

  return { scheduleWrite, flushWrite };
}
