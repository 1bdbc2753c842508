import { runInTransaction, type SqlDriver } from './sql-driver';
import { NewerSchemaError } from './storage';

/** The script at index N migrates schema version N to N + 1. Append only: never edit a released script. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE projects (
    id TEXT NOT NULL PRIMARY KEY,
    title_json TEXT NOT NULL,
    target_words INTEGER NOT NULL CHECK (target_words > 0),
    starting_words INTEGER NOT NULL CHECK (starting_words >= 0),
    start_date TEXT NOT NULL,
    deadline TEXT NOT NULL,
    writing_weekdays_json TEXT NOT NULL,
    time_off_json TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE word_logs (
    id TEXT NOT NULL PRIMARY KEY,
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    delta INTEGER NOT NULL CHECK (delta <> 0),
    note_json TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX word_logs_project_id ON word_logs (project_id);

  CREATE TABLE catch_up_plans (
    id TEXT NOT NULL PRIMARY KEY,
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    created_on TEXT NOT NULL,
    deficit INTEGER NOT NULL,
    window_days INTEGER,
    active_json TEXT NOT NULL,
    ended_on TEXT
  ) STRICT;
  CREATE INDEX catch_up_plans_project_id ON catch_up_plans (project_id);

  CREATE TABLE snapshot_styles (
    project_id TEXT NOT NULL PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
    format TEXT NOT NULL,
    theme_id TEXT NOT NULL,
    accent_hex TEXT NOT NULL,
    show_fields_json TEXT NOT NULL,
    caption_json TEXT NOT NULL
  ) STRICT;

  -- INT, because an INTEGER PRIMARY KEY is the rowid and ignores its DEFAULT.
  CREATE TABLE settings (
    id INT NOT NULL PRIMARY KEY DEFAULT 1 CHECK (id = 1),
    week_start INTEGER NOT NULL,
    default_catch_up_days INTEGER NOT NULL,
    widget_project_id TEXT REFERENCES projects (id) ON DELETE SET NULL,
    appearance TEXT NOT NULL,
    day_end_hour INTEGER NOT NULL,
    reminder_time TEXT
  ) STRICT;
  `,
];

/** Runs each pending migration in its own transaction. Throws `NewerSchemaError` before any write. */
export async function migrateDatabase(driver: SqlDriver, migrations: readonly string[]): Promise<void> {
  const schemaVersion = Number((await driver.queryFirstRow('PRAGMA user_version', []))?.user_version);
  if (schemaVersion > migrations.length) throw new NewerSchemaError(schemaVersion, migrations.length);

  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(driver, async () => {
      await driver.executeScript(script);
      // A PRAGMA accepts no bound parameter.
      await driver.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
