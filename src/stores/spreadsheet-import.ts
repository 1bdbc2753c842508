import type { ProjectData, WordLog } from '@/domain/entities';
import { findProjectIssues, hasScheduleChanged } from '@/domain/project-edit';
import type { ParsedHistory } from '@/domain/spreadsheet/history-types';
import { planImport, type ImportChoices } from '@/domain/spreadsheet/import-plan';
import { processInBatches } from '@/domain/spreadsheet/incremental-task';
import { ValidationError } from '@/domain/validation-error';
import type { StorageChange } from '@/storage/storage';

import { getProjectState } from './app-state';
import type { AppStore } from './app-store';
import { buildProjectEditChanges } from './project-actions';
import { runInTimeSlices, type ProgressListener } from './spreadsheet-task';

interface HistoryImportRequest {
  projectId: string;
  history: ParsedHistory;
  choices: ImportChoices;
}

type ProjectSchedule = Omit<ProjectData, 'logs'>;

/** What `undoHistoryImport` needs to reverse an import. */
export interface HistoryImportReceipt {
  logIds: string[];
  before: ProjectSchedule;
  after: ProjectSchedule;
}

function selectSchedule({ project, catchUpPlans }: ProjectData): ProjectSchedule {
  return { project, catchUpPlans };
}

/** Adds the planned logs and updates the project, in one transaction. */
export async function importHistory(
  store: AppStore,
  { projectId, history, choices }: HistoryImportRequest,
  onProgress?: ProgressListener,
): Promise<HistoryImportReceipt> {
  const { state, result } = await store.commitWithResult(async (context) => {
    const data = getProjectState(context.state, projectId);
    const plan = planImport(history, data, choices);
    if (plan.includedRows.length === 0) throw new ValidationError('There is nothing new to import.');
    if (plan.asksAboutStartingWords && choices.isPartOfStartingWords === null) {
      throw new ValidationError('Choose whether these words are part of “already written”.');
    }
    if (plan.errorMessage) throw new ValidationError(plan.errorMessage);

    const logs: WordLog[] = [];
    const logCreationTask = processInBatches(plan.includedRows, (batch) => {
      for (const { date, delta, note } of batch) {
        logs.push({ id: context.generateId(), projectId, date, delta, note, createdAt: context.timestamp });
      }
    });
    await runInTimeSlices(logCreationTask, onProgress);

    const editedFields = { startingWords: plan.startingWords, startDate: plan.startDate };
    const changes: StorageChange[] = [{ type: 'putLogs', projectId, logs }];
    if (hasScheduleChanged(data.project, { ...data.project, ...editedFields })) {
      // The edit is validated against the logs as they are after the import.
      const projectsById = new Map([[projectId, { ...data, logs: data.logs.concat(logs) }]]);
      const editContext = { ...context, state: { ...context.state, projectsById } };
      changes.push(...buildProjectEditChanges(editContext, projectId, editedFields));
    }
    return { changes, result: { logIds: logs.map(({ id }) => id), before: selectSchedule(data) } };
  });
  return { ...result, after: selectSchedule(getProjectState(state, projectId)) };
}

function createUndoError(reason: string): ValidationError {
  return new ValidationError(`This import can't be undone now. ${reason}`);
}

/** Deletes the imported logs, and restores `startingWords`, `startDate` and the plans that the import ended. */
export async function undoHistoryImport(
  store: AppStore,
  { logIds, before, after }: HistoryImportReceipt,
): Promise<void> {
  await store.commit(({ state, timestamp }) => {
    const projectId = before.project.id;
    const data = getProjectState(state, projectId);
    const hasEditedProject = hasScheduleChanged(before.project, after.project);
    if (hasEditedProject && hasScheduleChanged(after.project, data.project)) {
      throw createUndoError("The project's target or dates have changed since.");
    }
    if (hasEditedProject && data.catchUpPlans.length !== after.catchUpPlans.length) {
      throw createUndoError('A new catch-up plan depends on it.');
    }

    const { startingWords, startDate } = hasEditedProject ? before.project : data.project;
    const project = { ...data.project, startingWords, startDate, updatedAt: timestamp };
    const importedIds = new Set(logIds);
    const remainingLogs = data.logs.filter(({ id }) => !importedIds.has(id));
    const [issue] = findProjectIssues(project, { ...data, logs: remainingLogs }, state.today);
    if (issue) throw createUndoError(issue.message);

    const changes: StorageChange[] = [{ type: 'deleteLogs', projectId, logIds }];
    if (hasEditedProject) {
      changes.push({ type: 'putProject', project });
      for (const plan of before.catchUpPlans) changes.push({ type: 'putCatchUpPlan', plan });
    }
    return changes;
  });
}
