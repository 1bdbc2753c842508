import type { StoredData, WordLog } from '../entities';
import { sumDeltas } from '../project-invariants';

const LISTED_LOG_COUNT = 3;

export interface DataSummary {
  projectTitles: readonly string[];
  logCount: number;
  writtenWords: number;
}

interface ListedLog extends WordLog {
  projectTitle: string;
}

export interface ImportPreview {
  incoming: DataSummary;
  /** Null if the app has no projects. */
  replaced: DataSummary | null;
  /** The number of current logs that the incoming data lacks or has with other values. */
  unmatchedLogCount: number;
  /** The most recently created of those logs, newest first. */
  newestUnmatchedLogs: readonly ListedLog[];
}

function summarizeData({ projects, logs }: StoredData): DataSummary {
  return {
    projectTitles: projects.map(({ title }) => title),
    logCount: logs.length,
    writtenWords: projects.reduce((sum, { startingWords }) => sum + startingWords, sumDeltas(logs)),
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

/** Keeps a sorted array of `LISTED_LOG_COUNT` logs, which is linear where sorting all logs is not. */
function selectNewestLogs(logs: readonly WordLog[]): WordLog[] {
  const newestLogs: WordLog[] = [];
  for (const log of logs) {
    const index = newestLogs.findIndex((other) => other.createdAt <= log.createdAt);
    newestLogs.splice(index === -1 ? newestLogs.length : index, 0, log);
    if (newestLogs.length > LISTED_LOG_COUNT) newestLogs.pop();
  }
  return newestLogs;
}

export function buildImportPreview(currentData: StoredData, incomingData: StoredData): ImportPreview {
  const incomingLogsById = new Map(incomingData.logs.map((log) => [log.id, log]));
  const unmatchedLogs = currentData.logs.filter((log) => !isSameLog(log, incomingLogsById.get(log.id)));
  return {
    incoming: summarizeData(incomingData),
    replaced: currentData.projects.length > 0 ? summarizeData(currentData) : null,
    unmatchedLogCount: unmatchedLogs.length,
    newestUnmatchedLogs: selectNewestLogs(unmatchedLogs).map((log) => ({
      ...log,
      projectTitle: currentData.projects.find(({ id }) => id === log.projectId)?.title ?? '',
    })),
  };
}
