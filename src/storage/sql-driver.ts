export type SqlParameter = string | number;

/** One connection to an SQLite database. */
export interface SqlDriver {
  /** Executes statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlParameter[]): Promise<void>;
  /** Resolves to the first result row by column name, or null if there is none. */
  queryFirstRow(sql: string, parameters: SqlParameter[]): Promise<Record<string, unknown> | null>;
  close(): Promise<void>;
}

/** Commits if `task` resolves, and rolls back otherwise. The caller must serialize access to `driver`. */
export async function runInTransaction(driver: SqlDriver, task: () => Promise<void>): Promise<void> {
  try {
    await driver.executeScript('BEGIN IMMEDIATE');
    await task();
    await driver.executeScript('COMMIT');
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back, and ROLLBACK itself fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
