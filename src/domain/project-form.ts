import type { DateRange, Project, ProjectData } from './entities';
import { MAX_SPAN_YEARS } from './limits';
import { addDaysToDate, countDaysInRange, ISO_WEEKDAYS, type IsoWeekday, type LocalDate } from './local-date';
import { parseInteger } from './number-parsing';
import { findProjectIssues } from './project-edit';
import { getLatestDeadline, type ProjectFields } from './project-schema';

/** The deadline and the length determine each other; the one that the user set last is kept. */
type SpanEnd = { kind: 'deadline'; deadline: LocalDate } | { kind: 'length'; lengthText: string };

export interface ProjectFormValues {
  title: string;
  targetWordsText: string;
  startingWordsText: string;
  startDate: LocalDate;
  spanEnd: SpanEnd;
  writingWeekdays: readonly IsoWeekday[];
  timeOff: readonly DateRange[];
}

export type ProjectFormErrors = Partial<Record<keyof ProjectFields | 'length', string>>;

interface ProjectFormResult {
  errors: ProjectFormErrors;
  /** Null while a field other than the title is invalid. */
  fields: ProjectFields | null;
}

export function createFormValues(project: Project | null, today: LocalDate): ProjectFormValues {
  return {
    title: project?.title ?? '',
    targetWordsText: project ? String(project.targetWords) : '',
    startingWordsText: project?.startingWords ? String(project.startingWords) : '',
    startDate: project?.startDate ?? today,
    spanEnd: project ? { kind: 'deadline', deadline: project.deadline } : { kind: 'length', lengthText: '' },
    writingWeekdays: project?.writingWeekdays ?? ISO_WEEKDAYS,
    timeOff: project?.timeOff ?? [],
  };
}

/** Returns null if the length is not an integer within the span limit. */
export function getFormDeadline({ startDate, spanEnd }: ProjectFormValues): LocalDate | null {
  if (spanEnd.kind === 'deadline') return spanEnd.deadline;
  const dayCount = parseInteger(spanEnd.lengthText);
  const maxDayCount = countDaysInRange(startDate, getLatestDeadline(startDate));
  if (dayCount === null || dayCount < 1 || dayCount > maxDayCount) return null;
  return addDaysToDate(startDate, dayCount - 1);
}

export function getFormLengthText({ startDate, spanEnd }: ProjectFormValues): string {
  if (spanEnd.kind === 'length') return spanEnd.lengthText;
  return spanEnd.deadline < startDate ? '' : String(countDaysInRange(startDate, spanEnd.deadline));
}

export function toggleWeekday(weekdays: readonly IsoWeekday[], toggledWeekday: IsoWeekday): IsoWeekday[] {
  return ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday));
}

export function validateProjectForm(
  values: ProjectFormValues,
  storedData: ProjectData | null,
  today: LocalDate,
): ProjectFormResult {
  const deadline = getFormDeadline(values);
  // NaN and the empty date fail the schema, which supplies the messages.
  const fields: ProjectFields = {
    title: values.title.trim(),
    targetWords: parseInteger(values.targetWordsText) ?? NaN,
    startingWords:
      values.startingWordsText.trim() === '' ? 0 : (parseInteger(values.startingWordsText) ?? NaN),
    startDate: values.startDate,
    deadline: deadline ?? '',
    writingWeekdays: values.writingWeekdays,
    timeOff: values.timeOff,
  };
  const issues = findProjectIssues(fields, storedData, today);

  const errors: ProjectFormErrors = {};
  for (const { field, message } of issues) errors[field] ??= message;
  if (deadline === null && getFormLengthText(values).trim() !== '') {
    delete errors.deadline;
    errors.length = `Enter a whole number of days, from 2 days to ${MAX_SPAN_YEARS} years.`;
  }
  return { errors, fields: issues.every(({ field }) => field === 'title') ? fields : null };
}
