import type { CatchUpPlan, Project, Settings, SnapshotStyle, StoredData, WordLog } from '@/domain/entities';
import type { StorageChange } from '@/storage/storage';

/** The five tables by primary key. A Map keeps insertion order across updates, as rowid does. */
interface Tables {
  projects: Map<string, Project>;
  logs: Map<string, WordLog>;
  catchUpPlans: Map<string, CatchUpPlan>;
  snapshotStyles: Map<string, SnapshotStyle>;
  settings: Settings;
}

function assertConstraint(isSatisfied: boolean, constraint: string): void {
  if (!isSatisfied) throw new Error(`Constraint failed: ${constraint}`);
}

function indexRows<Row>(rows: readonly Row[], getKey: (row: Row) => string): Map<string, Row> {
  const rowsByKey = new Map(rows.map((row) => [getKey(row), row]));
  assertConstraint(rowsByKey.size === rows.length, 'unique primary key');
  return rowsByKey;
}

function indexTables(data: StoredData): Tables {
  return {
    projects: indexRows(data.projects, ({ id }) => id),
    logs: indexRows(data.logs, ({ id }) => id),
    catchUpPlans: indexRows(data.catchUpPlans, ({ id }) => id),
    snapshotStyles: indexRows(data.snapshotStyles, ({ projectId }) => projectId),
    settings: data.settings,
  };
}

function deleteProject(tables: Tables, projectId: string): void {
  tables.projects.delete(projectId);
  for (const childRows of [tables.logs, tables.catchUpPlans, tables.snapshotStyles]) {
    for (const [key, row] of childRows) if (row.projectId === projectId) childRows.delete(key);
  }
  if (tables.settings.widgetProjectId === projectId) {
    tables.settings = { ...tables.settings, widgetProjectId: null };
  }
}

function mutateTables(tables: Tables, change: StorageChange): void {
  switch (change.type) {
    case 'putProject':
      tables.projects.set(change.project.id, change.project);
      break;
    case 'deleteProject':
      deleteProject(tables, change.projectId);
      break;
    case 'putLogs':
      for (const log of change.logs) tables.logs.set(log.id, log);
      break;
    case 'deleteLogs':
      for (const logId of change.logIds) {
        if (tables.logs.get(logId)?.projectId === change.projectId) tables.logs.delete(logId);
      }
      break;
    case 'putCatchUpPlan':
      tables.catchUpPlans.set(change.plan.id, change.plan);
      break;
    case 'putSnapshotStyle':
      tables.snapshotStyles.set(change.style.projectId, change.style);
      break;
    case 'putSettings':
      tables.settings = change.settings;
      break;
    case 'replaceAll':
      Object.assign(tables, indexTables(change.data));
  }
}

function assertConstraints({ projects, logs, catchUpPlans, snapshotStyles, settings }: Tables): void {
  for (const { targetWords, startingWords } of projects.values()) {
    assertConstraint(Number.isInteger(targetWords) && targetWords > 0, 'targetWords is a positive integer');
    assertConstraint(
      Number.isInteger(startingWords) && startingWords >= 0,
      'startingWords is an integer >= 0',
    );
  }
  for (const { delta } of logs.values()) {
    assertConstraint(Number.isInteger(delta) && delta !== 0, 'delta is a non-zero integer');
  }
  for (const { deficit } of catchUpPlans.values()) {
    assertConstraint(Number.isInteger(deficit), 'deficit is an integer');
  }
  for (const { projectId } of [...logs.values(), ...catchUpPlans.values(), ...snapshotStyles.values()]) {
    assertConstraint(projects.has(projectId), 'foreign key projectId');
  }
  const { widgetProjectId } = settings;
  assertConstraint(widgetProjectId === null || projects.has(widgetProjectId), 'foreign key widgetProjectId');
}

/** Returns `data` with `changes` applied, or throws where the SQL schema would. Never mutates `data`. */
export function applyFakeTransaction(data: StoredData, changes: readonly StorageChange[]): StoredData {
  const tables = indexTables(data);
  for (const change of changes) {
    mutateTables(tables, change);
    assertConstraints(tables);
  }
  return {
    projects: [...tables.projects.values()],
    logs: [...tables.logs.values()],
    catchUpPlans: [...tables.catchUpPlans.values()],
    snapshotStyles: [...tables.snapshotStyles.values()],
    settings: tables.settings,
  };
}
