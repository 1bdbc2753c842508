import type { CatchUpPlan, Project, Settings, SnapshotStyle, StoredData, WordLog } from '@/domain/entities';

/** A `put` inserts a row, or updates the row that has the same key. */
export type StorageChange =
  | { type: 'putProject'; project: Project }
  /** Also deletes the project's logs, plans and style, and clears a `widgetProjectId` that refers to it. */
  | { type: 'deleteProject'; projectId: string }
  /** Every log belongs to `projectId`. */
  | { type: 'putLogs'; projectId: string; logs: readonly WordLog[] }
  | { type: 'deleteLogs'; projectId: string; logIds: readonly string[] }
  | { type: 'putCatchUpPlan'; plan: CatchUpPlan }
  | { type: 'putSnapshotStyle'; style: SnapshotStyle }
  | { type: 'putSettings'; settings: Settings }
  | { type: 'replaceAll'; data: StoredData };

export interface Storage {
  /**
   * Opens and migrates the database if necessary, and reads all tables, rows in insertion order.
   * May be called again after a failure. Throws `NewerSchemaError` for a database of a later release.
   */
  load(): Promise<StoredData>;

  /** Applies `changes` in order, in one transaction: all of them, or none if it throws. */
  write(changes: readonly StorageChange[]): Promise<void>;
}

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schema version ${schemaVersion} is greater than supported version ${supportedVersion}`);
  }
}
