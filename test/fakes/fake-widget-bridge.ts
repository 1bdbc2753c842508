import type { WidgetBridge } from '@/services/widget-bridge';

import { createFailureInjector, type FailureInjector } from './failure-injector';

export interface FakeWidgetBridge extends WidgetBridge {
  /** The contents of the state file, or null if there is none. */
  lastJson: string | null;
  /** Counts successful writes and removals. */
  updateCount: number;
  failNext: FailureInjector<keyof WidgetBridge>['failNext'];
}

export function createFakeWidgetBridge(): FakeWidgetBridge {
  const { failNext, throwIfInjected } = createFailureInjector<keyof WidgetBridge>();
  const bridge: FakeWidgetBridge = {
    lastJson: null,
    updateCount: 0,
    failNext,
    async writeState(stateJson) {
      throwIfInjected('writeState');
      bridge.lastJson = stateJson;
      bridge.updateCount += 1;
    },
    async removeState() {
      throwIfInjected('removeState');
      bridge.lastJson = null;
      bridge.updateCount += 1;
    },
  };
  return bridge;
}
