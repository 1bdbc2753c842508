import {
  DEFAULT_SETTINGS,
  type ProjectData,
  type Settings,
  type SnapshotStyle,
  type StoredData,
} from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import type { Progress } from '@/domain/progress-types';
import { ValidationError } from '@/domain/validation-error';

/** All stored rows of one project. */
export interface ProjectRows extends ProjectData {
  snapshotStyle: SnapshotStyle | null;
}

/** Keeps its identity until one of its rows or the date changes, so other projects skip rendering. */
export interface ProjectState extends ProjectRows {
  progress: Progress;
}

type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerSchema';

export interface AppState {
  loadStatus: LoadStatus;
  today: LocalDate;
  settings: Settings;
  /** In insertion order. */
  projectsById: ReadonlyMap<string, ProjectState>;
}

export function createInitialState(today: LocalDate): AppState {
  return { loadStatus: 'loading', today, settings: DEFAULT_SETTINGS, projectsById: new Map() };
}

/** Throws `ValidationError` for a deleted project, which an Undo or an open sheet can still refer to. */
export function getProjectState<Rows>(
  state: { projectsById: ReadonlyMap<string, Rows> },
  projectId: string,
): Rows {
  const projectState = state.projectsById.get(projectId);
  if (!projectState) throw new ValidationError('This project no longer exists.');
  return projectState;
}

export function selectStoredData(state: AppState): StoredData {
  const projectStates = [...state.projectsById.values()];
  return {
    projects: projectStates.map(({ project }) => project),
    logs: projectStates.flatMap(({ logs }) => logs),
    catchUpPlans: projectStates.flatMap(({ catchUpPlans }) => catchUpPlans),
    snapshotStyles: projectStates.flatMap(({ snapshotStyle }) => snapshotStyle ?? []),
    settings: state.settings,
  };
}
