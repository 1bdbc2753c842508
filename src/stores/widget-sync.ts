import { selectWidgetProject } from '@/domain/widget-project';
import { buildWidgetState } from '@/domain/widget-state';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/storage/task-queue';

import type { ProjectState } from './app-state';
import type { AppStore } from './app-store';

export type WidgetSyncServices = Pick<Services, 'widgetBridge' | 'clock' | 'logError'>;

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
  const enqueueTask = createTaskQueue();
  let writtenInputs: WrittenInputs | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function writeCurrentState(): Promise<void> {
    const { loadStatus, projectsById, settings, today } = store.getState();
    if (loadStatus !== 'ready') return;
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

  /** The timeout defers the work until React has rendered the change, and merges changes made in one task. */
  function scheduleWrite(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => enqueueTask(writeCurrentState).catch(logError), 0);
  }

  const unsubscribe = store.subscribe(scheduleWrite);
  scheduleWrite();
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
