import type { CatchUpPlan, Settings, StoredData, WordLog } from '@/domain/entities';
import type { StorageChange } from '@/storage/storage';

import { getProjectState, type ProjectRows } from './app-state';

/** The in-memory copy of the tables, grouped by project. */
export interface TableState {
  settings: Settings;
  projectsById: ReadonlyMap<string, ProjectRows>;
}

interface MutableProjectRows extends ProjectRows {
  logs: WordLog[];
  catchUpPlans: CatchUpPlan[];
}

export function groupRowsByProject(data: StoredData): TableState {
  const projectsById = new Map<string, MutableProjectRows>(
    data.projects.map((project) => [
      project.id,
      { project, logs: [], catchUpPlans: [], snapshotStyle: null },
    ]),
  );
  for (const log of data.logs) projectsById.get(log.projectId)?.logs.push(log);
  for (const plan of data.catchUpPlans) projectsById.get(plan.projectId)?.catchUpPlans.push(plan);
  for (const style of data.snapshotStyles) {
    const rows = projectsById.get(style.projectId);
    if (rows) rows.snapshotStyle = style;
  }
  return { settings: data.settings, projectsById };
}

function upsertRows<Row extends { id: string }>(rows: readonly Row[], newRows: readonly Row[]): Row[] {
  const pendingRowsById = new Map(newRows.map((row) => [row.id, row]));
  const updatedRows = rows.map((row) => {
    const newRow = pendingRowsById.get(row.id);
    if (!newRow) return row;
    pendingRowsById.delete(row.id);
    return newRow;
  });
  return updatedRows.concat([...pendingRowsById.values()]);
}

function setProjectRows(tables: TableState, rows: ProjectRows): TableState {
  return { ...tables, projectsById: new Map(tables.projectsById).set(rows.project.id, rows) };
}

function updateProjectRows(
  tables: TableState,
  projectId: string,
  getUpdate: (rows: ProjectRows) => Partial<ProjectRows>,
): TableState {
  const rows = getProjectState(tables, projectId);
  return setProjectRows(tables, { ...rows, ...getUpdate(rows) });
}

/** Returns `tables` as they are after storage applies `change`. Unchanged projects keep their identity. */
export function applyChange(tables: TableState, change: StorageChange): TableState {
  switch (change.type) {
    case 'putProject': {
      const rows = tables.projectsById.get(change.project.id) ?? {
        logs: [],
        catchUpPlans: [],
        snapshotStyle: null,
      };
      return setProjectRows(tables, { ...rows, project: change.project });
    }
    case 'deleteProject': {
      const projectsById = new Map(tables.projectsById);
      projectsById.delete(change.projectId);
      const isWidgetProject = tables.settings.widgetProjectId === change.projectId;
      return {
        projectsById,
        settings: isWidgetProject ? { ...tables.settings, widgetProjectId: null } : tables.settings,
      };
    }
    case 'putLogs':
      return updateProjectRows(tables, change.projectId, ({ logs }) => ({
        logs: upsertRows(logs, change.logs),
      }));
    case 'deleteLogs': {
      const deletedIds = new Set(change.logIds);
      return updateProjectRows(tables, change.projectId, ({ logs }) => ({
        logs: logs.filter((log) => !deletedIds.has(log.id)),
      }));
    }
    case 'putCatchUpPlan':
      return updateProjectRows(tables, change.plan.projectId, ({ catchUpPlans }) => ({
        catchUpPlans: upsertRows(catchUpPlans, [change.plan]),
      }));
    case 'putSnapshotStyle':
      return updateProjectRows(tables, change.style.projectId, () => ({ snapshotStyle: change.style }));
    case 'putSettings':
      return { ...tables, settings: change.settings };
    case 'replaceAll':
      return groupRowsByProject(change.data);
  }
}
