import { formatLongDate } from './date-format';
import type { Project, ProjectData } from './entities';
import type { LocalDate } from './local-date';
import { findFirstLogDate, getWrittenRangeError, sumDeltas } from './project-invariants';
import {
  findScheduleIssues,
  projectFieldsSchema,
  SCHEDULE_FIELD_NAMES,
  type FieldIssue,
  type ProjectFields,
} from './project-schema';

const FIELD_NAMES = projectFieldsSchema.keyof().options;

function findLogIssues(fields: ProjectFields, { logs }: ProjectData, today: LocalDate): FieldIssue[] {
  const issues: FieldIssue[] = [];
  const firstLogDate = findFirstLogDate(logs);
  if (firstLogDate !== null && fields.startDate > firstLogDate) {
    const message = `The start can't be after your first log, on ${formatLongDate(firstLogDate, today)}.`;
    issues.push({ field: 'startDate', message });
  }
  const rangeError = getWrittenRangeError(fields.startingWords + sumDeltas(logs));
  if (rangeError) issues.push({ field: 'startingWords', message: rangeError });
  return issues;
}

/** Returns the issues that prevent saving `fields`. `storedData` is null for a new project. */
export function findProjectIssues(
  fields: ProjectFields,
  storedData: ProjectData | null,
  today: LocalDate,
): FieldIssue[] {
  const schemaIssues = projectFieldsSchema.safeParse(fields).error?.issues ?? [];
  const issues = FIELD_NAMES.flatMap((field) =>
    schemaIssues.filter(({ path }) => path[0] === field).map(({ message }) => ({ field, message })),
  );
  if (issues.some(({ field }) => field !== 'title')) return issues;

  issues.push(...findScheduleIssues(fields));
  // An unchanged deadline is exempt, so that an overdue project can be renamed.
  if (fields.deadline !== storedData?.project.deadline && fields.deadline <= today) {
    issues.push({ field: 'deadline', message: 'The deadline must be after today.' });
  }
  return storedData ? [...issues, ...findLogIssues(fields, storedData, today)] : issues;
}

/** Returns whether `fields` differs from `project` in anything that a catch-up plan was calculated from. */
export function hasScheduleChanged(project: Project, fields: ProjectFields): boolean {
  return SCHEDULE_FIELD_NAMES.some((name) => JSON.stringify(project[name]) !== JSON.stringify(fields[name]));
}
