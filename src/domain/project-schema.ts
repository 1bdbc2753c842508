import { z } from 'zod';

import type { Project } from './entities';
import {
  countCharacters,
  MAX_DATE,
  MAX_SPAN_YEARS,
  MAX_TARGET_WORDS,
  MAX_TITLE_LENGTH,
  MIN_DATE,
} from './limits';
import { addDaysToDate, addMonthsToDate, getEarlierDate, type LocalDate } from './local-date';
import { formatNumber } from './number-format';
import { countWritingDays } from './writing-days';

export const SCHEDULE_FIELD_NAMES = [
  'targetWords',
  'startingWords',
  'startDate',
  'deadline',
  'writingWeekdays',
  'timeOff',
] as const;

/** The fields of a project that the user edits. */
export type ProjectFields = Pick<Project, 'title' | (typeof SCHEDULE_FIELD_NAMES)[number]>;

export interface FieldIssue {
  field: keyof ProjectFields;
  message: string;
}

const TARGET_MESSAGE = `Enter a whole number from 1 to ${formatNumber(MAX_TARGET_WORDS)}.`;
const STARTING_WORDS_MESSAGE = 'Enter a whole number, 0 or more.';

export const localDateSchema = z.iso
  .date('Choose a date.')
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    `Choose a date from ${MIN_DATE.slice(0, 4)} to ${MAX_DATE.slice(0, 4)}.`,
  );

export const weekdaySchema = z.int().min(1).max(7);

export const projectFieldsSchema = z.object({
  title: z
    .string()
    .refine((title) => title.trim() !== '', 'Give your project a title.')
    .refine(
      (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
      `Keep the title to ${MAX_TITLE_LENGTH} characters.`,
    ),
  targetWords: z.int(TARGET_MESSAGE).min(1, TARGET_MESSAGE).max(MAX_TARGET_WORDS, TARGET_MESSAGE),
  startingWords: z.int(STARTING_WORDS_MESSAGE).min(0, STARTING_WORDS_MESSAGE),
  startDate: localDateSchema,
  deadline: localDateSchema,
  writingWeekdays: z
    .array(weekdaySchema)
    .min(1, 'Choose at least one writing day.')
    .refine((weekdays) => new Set(weekdays).size === weekdays.length, 'List each weekday once.'),
  timeOff: z.array(
    z
      .object({ startDate: localDateSchema, endDate: localDateSchema })
      .refine((range) => range.startDate <= range.endDate, "Time off can't end before it starts."),
  ),
});

export function getLatestDeadline(startDate: LocalDate): LocalDate {
  return getEarlierDate(addDaysToDate(addMonthsToDate(startDate, MAX_SPAN_YEARS * 12), -1), MAX_DATE);
}

function findSpanIssue(fields: ProjectFields): FieldIssue | null {
  const { startDate, deadline } = fields;
  if (deadline <= startDate)
    return { field: 'deadline', message: 'The deadline must be after the start date.' };
  if (deadline > getLatestDeadline(startDate)) {
    return { field: 'deadline', message: `A project can last up to ${MAX_SPAN_YEARS} years.` };
  }
  if (countWritingDays(fields, startDate, deadline) > 0) return null;
  return countWritingDays({ ...fields, timeOff: [] }, startDate, deadline) > 0
    ? { field: 'timeOff', message: 'Leave at least one writing day before the deadline.' }
    : { field: 'writingWeekdays', message: 'None of these days falls between the start and the deadline.' };
}

/** Checks the rules between fields that keep the plan arithmetic defined. `fields` must satisfy `projectFieldsSchema`. */
export function findScheduleIssues(fields: ProjectFields): FieldIssue[] {
  const issues: FieldIssue[] = [];
  if (fields.targetWords <= fields.startingWords) {
    issues.push({ field: 'targetWords', message: 'The target must be more than the words already written.' });
  }
  const spanIssue = findSpanIssue(fields);
  return spanIssue ? [...issues, spanIssue] : issues;
}
