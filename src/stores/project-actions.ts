import { endCatchUpPlans } from '@/domain/catch-up-plans';
import type { Project, ProjectData } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { findProjectIssues, hasScheduleChanged } from '@/domain/project-edit';
import type { ProjectFields } from '@/domain/project-schema';
import { ValidationError } from '@/domain/validation-error';
import type { StorageChange } from '@/storage/storage';

import { getProjectState } from './app-state';
import type { AppStore, CommitContext } from './app-store';

function assertFieldsValid(fields: ProjectFields, storedData: ProjectData | null, today: LocalDate): void {
  const [issue] = findProjectIssues(fields, storedData, today);
  if (issue) throw new ValidationError(issue.message);
}

/** Resolves to the id of the new project. */
export async function createProject(store: AppStore, fields: ProjectFields): Promise<string> {
  const { result: projectId } = await store.commitWithResult(({ state, timestamp, generateId }) => {
    assertFieldsValid(fields, null, state.today);
    const project: Project = {
      ...fields,
      id: generateId(),
      status: 'active',
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    return { changes: [{ type: 'putProject', project }], result: project.id };
  });
  return projectId;
}

/** Validates an edit and returns its changes, which end any catch-up plan if the schedule changes. */
export function buildProjectEditChanges(
  { state, timestamp }: CommitContext,
  projectId: string,
  editedFields: Partial<ProjectFields>,
): StorageChange[] {
  const storedData = getProjectState(state, projectId);
  const project = { ...storedData.project, ...editedFields, updatedAt: timestamp };
  assertFieldsValid(project, storedData, state.today);

  const endedPlans = hasScheduleChanged(storedData.project, project)
    ? endCatchUpPlans(storedData.catchUpPlans, state.today)
    : [];
  return [
    { type: 'putProject', project },
    ...endedPlans.map((plan): StorageChange => ({ type: 'putCatchUpPlan', plan })),
  ];
}

export async function editProject(
  store: AppStore,
  projectId: string,
  editedFields: Partial<ProjectFields>,
): Promise<void> {
  await store.commit((context) => buildProjectEditChanges(context, projectId, editedFields));
}

export async function archiveProject(store: AppStore, projectId: string): Promise<void> {
  await store.commit(({ state, timestamp }) => {
    const { project } = getProjectState(state, projectId);
    const changes: StorageChange[] = [
      { type: 'putProject', project: { ...project, status: 'archived', updatedAt: timestamp } },
    ];
    if (state.settings.widgetProjectId === projectId) {
      changes.push({ type: 'putSettings', settings: { ...state.settings, widgetProjectId: null } });
    }
    return changes;
  });
}

/** The commit derives `completed` from `active` if the target is met. */
export async function restoreProject(store: AppStore, projectId: string): Promise<void> {
  await store.commit(({ state, timestamp }) => {
    const { project } = getProjectState(state, projectId);
    return [{ type: 'putProject', project: { ...project, status: 'active', updatedAt: timestamp } }];
  });
}

export async function deleteProject(store: AppStore, projectId: string): Promise<void> {
  await store.commit(() => [{ type: 'deleteProject', projectId }]);
}
