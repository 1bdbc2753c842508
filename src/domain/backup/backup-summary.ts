import type { StoredData, WordLog } from '../entities';

export interface DataSummary {
  projectCount: number;
  logCount: number;
  writtenWords: number;
}

/** Returns the total of each project, by project id. */
export function sumWrittenByProject({ projects, logs }: StoredData): Map<string, number> {
  const totals = new Map(projects.map((project) => [project.id, project.startingWords]));
  for (const { projectId, delta } of logs) totals.set(projectId, (totals.get(projectId) ?? 0) + delta);
  return totals;
}

export function summarizeData(data: StoredData): DataSummary {
  return {
    projectCount: data.projects.length,
    logCount: data.logs.length,
    writtenWords: [...sumWrittenByProject(data).values()].reduce((sum, written) => sum + written, 0),
  };
}

function isSameLog(first: WordLog, second: WordLog | undefined): boolean {
  return (
    first.projectId === second?.projectId &&
    first.date === second.date &&
    first.delta === second.delta &&
    first.note === second.note
  );
}

/** Returns the logs of `currentData` that `incomingData` lacks or has with other values. */
export function findUnmatchedLogs(currentData: StoredData, incomingData: StoredData): WordLog[] {
  const incomingLogsById = new Map(incomingData.logs.map((log) => [log.id, log]));
  return currentData.logs.filter((log) => !isSameLog(log, incomingLogsById.get(log.id)));
}

/** Returns the `count` most recently created logs, newest first, in time linear in `logs.length`. */
export function selectNewestLogs(logs: readonly WordLog[], count: number): WordLog[] {
  const newestLogs: WordLog[] = [];
  for (const log of logs) {
    const index = newestLogs.findIndex((other) => other.createdAt <= log.createdAt);
    newestLogs.splice(index === -1 ? newestLogs.length : index, 0, log);
    if (newestLogs.length > count) newestLogs.pop();
  }
  return newestLogs;
}
