import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings, type Timestamp } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { assertLogsFitProject } from '@/domain/project-invariants';
import { resolveToday } from '@/domain/today';
import type { Services } from '@/services/services';
import { NewerSchemaError, type StorageChange } from '@/storage/storage';

import { createInitialState, type AppState } from './app-state';
import { applyChange, groupRowsByProject, type TableState } from './apply-change';
import { deriveState } from './derive-state';

export interface CommitContext {
  /** The state after all earlier commits, with `today` read from the clock. */
  state: AppState;
  timestamp: Timestamp;
  generateId: () => string;
}

/** Validates an action's input and returns its changes. Throws `ValidationError` to reject the action. */
export type ChangeBuilder = (
  context: CommitContext,
) => readonly StorageChange[] | Promise<readonly StorageChange[]>;

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  /** Reads the database. A failure is reported through `loadStatus`. */
  load(): Promise<void>;
  /** Recomputes the state if the date has changed. */
  refreshToday(): Promise<void>;
  /**
   * The only write path. Commits run one at a time, in call order, each as one transaction.
   * The state changes only after the transaction succeeds. Resolves to the new state.
   */
  commit(buildChanges: ChangeBuilder): Promise<AppState>;
}

export type AppStoreServices = Pick<Services, 'storage' | 'clock' | 'generateId' | 'logError'>;

export function createAppStore({ storage, clock, generateId, logError }: AppStoreServices): AppStore {
  const readToday = (settings: Settings): LocalDate =>
    resolveToday(clock.getLocalDateTime(), settings.dayEndHour);
  const { setState, ...store } = createStore<AppState>(() => createInitialState(readToday(DEFAULT_SETTINGS)));
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    lastTask = result.catch(() => undefined);
    return result;
  }

  /** Derived columns are recomputed on each load, so a failure to store them does not block the state. */
  async function publishTables(tables: TableState): Promise<void> {
    const { state, derivedChanges } = deriveState(store.getState(), tables, readToday(tables.settings));
    if (derivedChanges.length > 0) await storage.write(derivedChanges).catch(logError);
    setState(state);
  }

  async function loadTables(): Promise<void> {
    try {
      await publishTables(groupRowsByProject(await storage.load()));
    } catch (error) {
      logError(error);
      setState({ loadStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'failed' });
    }
  }

  async function applyDateChange(): Promise<void> {
    const state = store.getState();
    if (state.loadStatus === 'ready' && state.today !== readToday(state.settings)) await publishTables(state);
  }

  async function commitChanges(buildChanges: ChangeBuilder): Promise<AppState> {
    await applyDateChange();
    const previousState = store.getState();
    const changes = await buildChanges({ state: previousState, timestamp: clock.getTimestamp(), generateId });
    const tables = changes.reduce<TableState>(applyChange, previousState);
    for (const [projectId, rows] of tables.projectsById) {
      if (rows !== previousState.projectsById.get(projectId)) assertLogsFitProject(rows.project, rows.logs);
    }
    const { state, derivedChanges } = deriveState(previousState, tables, readToday(tables.settings));
    await storage.write([...changes, ...derivedChanges]);
    setState(state);
    return state;
  }

  return {
    ...store,
    load: () => enqueueTask(loadTables),
    refreshToday: () => enqueueTask(applyDateChange),
    commit: (buildChanges) => enqueueTask(() => commitChanges(buildChanges)),
  };
}
