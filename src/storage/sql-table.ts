import type { SqlDriver } from './sql-driver';

/** The number of rows per statement. It bounds the size of the JSON string that crosses to native code. */
export const BATCH_ROW_COUNT = 2_000;

export interface SqlTable<Row> {
  name: string;
  keyColumn: string;
  /** The column of each field. A column whose name ends in `_json` holds the field's JSON text. */
  columns: Record<keyof Row & string, string>;
}

function isJsonColumn(column: string): boolean {
  return column.endsWith('_json');
}

function buildInsertSql<Row>({ name, columns }: SqlTable<Row>): string {
  const values = Object.entries<string>(columns).map(
    ([field, column]) => `value ${isJsonColumn(column) ? '->' : '->>'} '${field}'`,
  );
  return `INSERT INTO ${name} (${Object.values(columns).join()}) SELECT ${values.join()} FROM json_each(?)`;
}

function buildUpsertSql<Row>(table: SqlTable<Row>): string {
  const assignments = Object.values<string>(table.columns)
    .filter((column) => column !== table.keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON as the start of a join constraint.
  return `${buildInsertSql(table)} WHERE true ON CONFLICT (${table.keyColumn}) DO UPDATE SET ${assignments.join()}`;
}

function buildSelectBatchSql<Row>({ name, columns }: SqlTable<Row>): string {
  const members = Object.entries<string>(columns).map(
    ([field, column]) => `'${field}', ${isJsonColumn(column) ? `json(${column})` : column}`,
  );
  return `
    SELECT json_group_array(json_object(${members.join()}) ORDER BY row_id) AS rowsJson, max(row_id) AS lastRowId
    FROM (SELECT rowid AS row_id, * FROM ${name} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT})`;
}

/** Executes `sql` once per batch of `values`, with the batch bound as one JSON array. */
export async function executeInBatches(
  driver: SqlDriver,
  sql: string,
  values: readonly unknown[],
  otherParameters: string[] = [],
): Promise<void> {
  for (let index = 0; index < values.length; index += BATCH_ROW_COUNT) {
    const batchJson = JSON.stringify(values.slice(index, index + BATCH_ROW_COUNT));
    await driver.executeStatement(sql, [batchJson, ...otherParameters]);
  }
}

/** Throws on a duplicate key. */
export function insertRows<Row>(
  driver: SqlDriver,
  table: SqlTable<Row>,
  rows: readonly Row[],
): Promise<void> {
  return executeInBatches(driver, buildInsertSql(table), rows);
}

/** Unlike INSERT OR REPLACE, an update keeps the rowid and triggers no ON DELETE action. */
export function putRows<Row>(driver: SqlDriver, table: SqlTable<Row>, rows: readonly Row[]): Promise<void> {
  return executeInBatches(driver, buildUpsertSql(table), rows);
}

/** Reads all rows in insertion order. SQLite builds the objects as JSON, so no JavaScript runs per field. */
export async function selectRows<Row>(driver: SqlDriver, table: SqlTable<Row>): Promise<Row[]> {
  const sql = buildSelectBatchSql(table);
  const batches: Row[][] = [];
  let lastRowId = 0;
  do {
    const result = await driver.queryFirstRow(sql, [lastRowId]);
    // The shape is that of `table.columns`, and only this module writes the rows.
    batches.push(JSON.parse(String(result?.rowsJson)));
    lastRowId = Number(result?.lastRowId);
  } while (batches.at(-1)?.length === BATCH_ROW_COUNT);
  return batches.flat();
}
