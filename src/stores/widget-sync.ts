import { selectWidgetProject } from '@/domain/widget-project';
import { buildWidgetState } from '@/domain/widget-state';
import type { Services } from '@/services/services';

import type { AppState, ProjectState } from './app-state';
import type { AppStore } from './app-store';
import { startStoreSync } from './store-sync';

type WidgetSyncServices = Pick<Services, 'widgetBridge' | 'clock' | 'logError'>;

/** The inputs of the state file. A date change replaces every `ProjectState`, so `today` is implied. */
interface WrittenInputs {
  projectState: ProjectState | null;
  dayEndHour: number;
}

/** Keeps the widgets' state file equal to the store until the returned function is called. */
export function startWidgetSync(
  store: AppStore,
  { widgetBridge, clock, logError }: WidgetSyncServices,
): () => void {
  let writtenInputs: WrittenInputs | null = null;

  async function writeState({ projectsById, settings, today }: AppState): Promise<void> {
    const { widgetProjectId, dayEndHour } = settings;
    const projectState = selectWidgetProject(projectsById.values(), widgetProjectId);
    if (writtenInputs?.projectState === projectState && writtenInputs.dayEndHour === dayEndHour) return;

    // A failure leaves the file's contents unknown, so the next store change writes it regardless.
    writtenInputs = null;
    if (projectState) {
      const widgetState = buildWidgetState({
        ...projectState,
        today,
        dayEndHour,
        updatedAt: clock.getTimestamp(),
      });
      await widgetBridge.writeState(JSON.stringify(widgetState));
    } else {
      await widgetBridge.removeState();
    }
    writtenInputs = { projectState, dayEndHour };
  }

  return startStoreSync(store, writeState, logError).stopSync;
}
