import type { WidgetState } from '@/domain/widget-types';

import type { FakeServices } from '../fakes/fake-services';

/** Returns the contents of the widgets' state file, or null if there is no file. */
export function readWidgetState({ widgetBridge }: FakeServices): WidgetState | null {
  return widgetBridge.lastJson === null ? null : JSON.parse(widgetBridge.lastJson);
}
