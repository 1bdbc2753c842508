import type { ProjectStatus } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { calculateProgress } from '@/domain/progress';
import type { Progress } from '@/domain/progress-types';
import type { StorageChange } from '@/storage/storage';

import type { AppState, ProjectRows, ProjectState } from './app-state';
import type { TableState } from './apply-change';

interface DerivedState {
  state: AppState;
  /** The updates that bring the stored `status` and `active` columns in line with `state`. */
  derivedChanges: StorageChange[];
}

function deriveStatus(storedStatus: ProjectStatus, progress: Progress): ProjectStatus {
  if (storedStatus === 'archived') return 'archived';
  return progress.phase === 'completed' ? 'completed' : 'active';
}

function deriveProjectState(
  rows: ProjectRows,
  today: LocalDate,
): { projectState: ProjectState; changes: StorageChange[] } {
  const progress = calculateProgress({ ...rows, today });
  const changes: StorageChange[] = [];

  const status = deriveStatus(rows.project.status, progress);
  const project = status === rows.project.status ? rows.project : { ...rows.project, status };
  if (project !== rows.project) changes.push({ type: 'putProject', project });

  const activePlanId = progress.catchUp?.state === 'active' ? progress.catchUp.planId : null;
  const catchUpPlans = rows.catchUpPlans.map((storedPlan) => {
    const active = storedPlan.id === activePlanId;
    if (active === storedPlan.active) return storedPlan;
    const plan = { ...storedPlan, active };
    changes.push({ type: 'putCatchUpPlan', plan });
    return plan;
  });

  // Unchanged rows keep their identity, which memoized calculations in components depend on.
  const projectState =
    changes.length === 0 ? { ...rows, progress } : { ...rows, project, catchUpPlans, progress };
  return { projectState, changes };
}

/** Recomputes progress for each project whose rows differ from `previousState`, or for all on a date change. */
export function deriveState(previousState: AppState, tables: TableState, today: LocalDate): DerivedState {
  const projectsById = new Map<string, ProjectState>();
  const derivedChanges: StorageChange[] = [];

  for (const [projectId, rows] of tables.projectsById) {
    const previousProjectState = previousState.projectsById.get(projectId);
    if (previousProjectState === rows && previousState.today === today) {
      projectsById.set(projectId, previousProjectState);
    } else {
      const { projectState, changes } = deriveProjectState(rows, today);
      projectsById.set(projectId, projectState);
      derivedChanges.push(...changes);
    }
  }
  return { state: { loadStatus: 'ready', today, settings: tables.settings, projectsById }, derivedChanges };
}
