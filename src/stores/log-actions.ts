import type { WordLog } from '@/domain/entities';
import { resolveLogDraft, type LogDraft } from '@/domain/log-draft';
import type { Progress } from '@/domain/progress-types';
import { ValidationError } from '@/domain/validation-error';

import { getProjectState } from './app-state';
import type { AppStore } from './app-store';

export interface SavedLog {
  log: WordLog;
  previousProgress: Progress;
  progress: Progress;
}

/** Stores `draft` as a new log, or in place of `draft.editedLog`. */
export async function saveLogDraft(store: AppStore, projectId: string, draft: LogDraft): Promise<SavedLog> {
  const { state, result } = await store.commitWithResult(({ state, timestamp, generateId }) => {
    const projectState = getProjectState(state, projectId);
    const resolution = resolveLogDraft(draft, projectState, state.today);
    if (resolution.status === 'invalid') throw new ValidationError(resolution.message);

    const { date, delta, note } = resolution;
    const { id, createdAt } = draft.editedLog ?? { id: generateId(), createdAt: timestamp };
    const log: WordLog = { id, projectId, date, delta, note, createdAt };
    return {
      changes: [{ type: 'putLogs', projectId, logs: [log] }],
      result: { log, previousProgress: projectState.progress },
    };
  });
  return { ...result, progress: getProjectState(state, projectId).progress };
}

export async function deleteLog(store: AppStore, { id, projectId }: WordLog): Promise<void> {
  await store.commit(() => [{ type: 'deleteLogs', projectId, logIds: [id] }]);
}

/** Stores `log` as it was before an edit or a deletion. */
export async function restoreLog(store: AppStore, log: WordLog): Promise<void> {
  await store.commit(() => [{ type: 'putLogs', projectId: log.projectId, logs: [log] }]);
}
