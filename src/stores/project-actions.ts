import { endCatchUpPlans } from '@/domain/catch-up-plans';
import type { Project, ProjectData, ProjectStatus } from '@/domain/entities';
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

function buildStatusChange(
  { state, timestamp }: CommitContext,
  projectId: string,
  status: ProjectStatus,
): StorageChange {
  const { project } = getProjectState(state, projectId);
  return { type: 'putProject', project: { ...project, status, updatedAt: timestamp } };
}

function buildWidgetProjectChange({ state }: CommitContext, widgetProjectId: string | null): StorageChange {
  return { type: 'putSettings', settings: { ...state.settings, widgetProjectId } };
}

/** Also removes the project from the widget, and resolves to whether it was the widget's chosen project. */
export async function archiveProject(store: AppStore, projectId: string): Promise<boolean> {
  const { result } = await store.commitWithResult((context) => {
    const isWidgetProject = context.state.settings.widgetProjectId === projectId;
    const widgetChanges = isWidgetProject ? [buildWidgetProjectChange(context, null)] : [];
    return {
      changes: [buildStatusChange(context, projectId, 'archived'), ...widgetChanges],
      result: isWidgetProject,
    };
  });
  return result;
}

/** The commit derives `completed` from `active` if the target is met. */
export async function restoreProject(
  store: AppStore,
  projectId: string,
  { isWidgetProject = false } = {},
): Promise<void> {
  await store.commit((context) => [
    buildStatusChange(context, projectId, 'active'),
    ...(isWidgetProject ? [buildWidgetProjectChange(context, projectId)] : []),
  ]);
}

export async function deleteProject(store: AppStore, projectId: string): Promise<void> {
  await store.commit(() => [{ type: 'deleteProject', projectId }]);
}
