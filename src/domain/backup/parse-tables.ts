import { z } from 'zod';

import type { CatchUpPlan, Project, Settings, SnapshotStyle, StoredData, WordLog } from '../entities';
import { findScheduleIssues } from '../project-schema';
import { createRecordError, describeSchemaError, formatRecordName, readField } from './record-error';
import {
  catchUpPlanRecordSchema,
  logRecordSchema,
  projectRecordSchema,
  settingsRecordSchema,
  snapshotStyleRecordSchema,
  type RecordSchema,
} from './record-schemas';

interface UnvalidatedTables {
  projects: readonly unknown[];
  logs: readonly unknown[];
  catchUpPlans: readonly unknown[];
  snapshotStyles: readonly unknown[];
  settings: unknown;
}

interface TableRules<Row> {
  noun: string;
  recordSchema: RecordSchema<Row>;
  getKey: (row: Row) => string;
  /** Returns the title that an error message gives for an unvalidated record. */
  findTitle: (record: unknown) => unknown;
  /** Returns a message for the user if `row` breaks a rule that its schema can't express. */
  findIssue: (row: Row) => string | null;
}

type ProjectsById = ReadonlyMap<unknown, Project>;

const UNKNOWN_PROJECT_MESSAGE = "It belongs to a project that isn't in the file.";

/** Parses one record at a time, so that the first invalid record ends the work. */
function parseTable<Row>(records: readonly unknown[], rules: TableRules<Row>): Row[] {
  // A compiled schema parses about 4 times as fast without a JIT.
  const schema = z.compile(rules.recordSchema.schema);
  const keys = new Set<string>();

  function createError(index: number, cause: string): Error {
    const title = z.string().safeParse(rules.findTitle(records[index])).data;
    return createRecordError(formatRecordName(rules.noun, index, title), cause);
  }

  return records.map((record, index) => {
    const { data: row, error } = schema.safeParse(record);
    if (error) throw createError(index, describeSchemaError(error, record, rules.recordSchema.fieldTexts));

    const key = rules.getKey(row);
    if (keys.has(key)) throw createError(index, 'An earlier entry has the same id.');
    keys.add(key);

    const issue = rules.findIssue(row);
    if (issue !== null) throw createError(index, issue);
    return row;
  });
}

/** Parses a table whose rows each refer to a project. */
function parseChildTable<Row extends { projectId: string }>(
  records: readonly unknown[],
  projectsById: ProjectsById,
  rules: Pick<TableRules<Row>, 'noun' | 'recordSchema' | 'getKey'>,
  findIssue: (row: Row, project: Project) => string | null = () => null,
): Row[] {
  return parseTable(records, {
    ...rules,
    findTitle: (record) => projectsById.get(readField(record, 'projectId'))?.title,
    findIssue: (row) => {
      const project = projectsById.get(row.projectId);
      return project ? findIssue(row, project) : UNKNOWN_PROJECT_MESSAGE;
    },
  });
}

function parseProjects(records: readonly unknown[]): Project[] {
  return parseTable(records, {
    noun: 'Project',
    recordSchema: projectRecordSchema,
    getKey: (project) => project.id,
    findTitle: (record) => readField(record, 'title'),
    findIssue: (project) => findScheduleIssues(project)[0]?.message ?? null,
  });
}

function parseLogs(records: readonly unknown[], projectsById: ProjectsById): WordLog[] {
  return parseChildTable(
    records,
    projectsById,
    { noun: 'Log', recordSchema: logRecordSchema, getKey: (log) => log.id },
    ({ date }, { startDate }) =>
      date < startDate ? `It is dated ${date}, before the project starts on ${startDate}.` : null,
  );
}

function parseCatchUpPlans(records: readonly unknown[], projectsById: ProjectsById): CatchUpPlan[] {
  return parseChildTable(records, projectsById, {
    noun: 'Catch-up plan',
    recordSchema: catchUpPlanRecordSchema,
    getKey: (plan) => plan.id,
  });
}

function parseSnapshotStyles(records: readonly unknown[], projectsById: ProjectsById): SnapshotStyle[] {
  return parseChildTable(records, projectsById, {
    noun: 'Snapshot style',
    recordSchema: snapshotStyleRecordSchema,
    getKey: (style) => style.projectId,
  });
}

function parseSettings(record: unknown, projectsById: ProjectsById): Settings {
  const { data: settings, error } = settingsRecordSchema.schema.safeParse(record);
  if (error) {
    throw createRecordError('Settings', describeSchemaError(error, record, settingsRecordSchema.fieldTexts));
  }
  if (settings.widgetProjectId !== null && !projectsById.has(settings.widgetProjectId)) {
    throw createRecordError('Settings', "The widget shows a project that isn't in the file.");
  }
  return settings;
}

/** Validates each record, its key and its project reference. Throws `ValidationError` for the first invalid one. */
export function parseTables(tables: UnvalidatedTables): StoredData {
  const projects = parseProjects(tables.projects);
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  return {
    projects,
    logs: parseLogs(tables.logs, projectsById),
    catchUpPlans: parseCatchUpPlans(tables.catchUpPlans, projectsById),
    snapshotStyles: parseSnapshotStyles(tables.snapshotStyles, projectsById),
    settings: parseSettings(tables.settings, projectsById),
  };
}
