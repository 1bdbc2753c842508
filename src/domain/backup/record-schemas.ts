import { z } from 'zod';

import {
  APPEARANCES,
  PROJECT_STATUSES,
  SNAPSHOT_FIELDS,
  SNAPSHOT_FORMATS,
  SNAPSHOT_THEME_IDS,
  type CatchUpPlan,
  type Project,
  type Settings,
  type SnapshotStyle,
  type WordLog,
} from '../entities';
import {
  countCharacters,
  MAX_CAPTION_LENGTH,
  MAX_CATCH_UP_DAYS,
  MAX_DATE,
  MAX_DAY_END_HOUR,
  MAX_DELTA_WORDS,
  MAX_NOTE_LENGTH,
  MAX_TARGET_WORDS,
  MAX_TITLE_LENGTH,
  MIN_CATCH_UP_DAYS,
  MIN_DATE,
} from '../limits';
import { formatNumber } from '../number-format';
import { localDateSchema, projectFieldsSchema, weekdaySchema } from '../project-schema';

/** Completes the sentence "The `label` must be `requirement`." */
export type FieldText = readonly [label: string, requirement: string];

export interface RecordSchema<Row> {
  schema: z.ZodType<Row>;
  fieldTexts: Record<keyof Row, FieldText>;
}

const MAX_ID_LENGTH = 64;

// A project id is a segment of routes and widget links, so it is restricted to URL-safe characters.
const idSchema = z.string().regex(new RegExp(`^[\\w-]{1,${MAX_ID_LENGTH}}$`));
const catchUpDaysSchema = z.int().min(MIN_CATCH_UP_DAYS).max(MAX_CATCH_UP_DAYS);
const timestampSchema = z.iso.datetime();

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength)
    .nullable();
}

const ID = `1 to ${MAX_ID_LENGTH} letters, digits or hyphens`;
const DATE = `a real day from ${MIN_DATE.slice(0, 4)} to ${MAX_DATE.slice(0, 4)}, written like 2027-01-31`;
const TIMESTAMP = 'written like 2027-01-31T09:30:00.000Z';
const WEEKDAY = 'from 1 (Monday) to 7 (Sunday)';
const CATCH_UP_DAYS = `from ${MIN_CATCH_UP_DAYS} to ${MAX_CATCH_UP_DAYS} days`;

function describeChoices(choices: readonly string[]): string {
  return `one of: ${choices.join(', ')}`;
}

export const projectRecordSchema: RecordSchema<Project> = {
  schema: z.object({
    id: idSchema,
    ...projectFieldsSchema.shape,
    status: z.enum(PROJECT_STATUSES),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  fieldTexts: {
    id: ['id', ID],
    title: ['title', `text of 1 to ${MAX_TITLE_LENGTH} characters`],
    targetWords: ['target', `a whole number from 1 to ${formatNumber(MAX_TARGET_WORDS)}`],
    startingWords: ['count of words already written', 'a whole number, 0 or more'],
    startDate: ['start date', DATE],
    deadline: ['deadline', DATE],
    writingWeekdays: ['list of writing days', `one or more different days ${WEEKDAY}`],
    timeOff: ['time off', 'a list of real dates in pairs, each ending on or after its start'],
    status: ['status', describeChoices(PROJECT_STATUSES)],
    createdAt: ['creation time', TIMESTAMP],
    updatedAt: ['time of the last edit', TIMESTAMP],
  },
};

export const logRecordSchema: RecordSchema<WordLog> = {
  schema: z.object({
    id: idSchema,
    projectId: idSchema,
    date: localDateSchema,
    delta: z
      .int()
      .min(-MAX_DELTA_WORDS)
      .max(MAX_DELTA_WORDS)
      .refine((delta) => delta !== 0),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    createdAt: timestampSchema,
  }),
  fieldTexts: {
    id: ['id', ID],
    projectId: ['project id', ID],
    date: ['date', DATE],
    delta: ['word count', `a whole number of 1 to ${formatNumber(MAX_DELTA_WORDS)} words added or cut`],
    note: ['note', `text of up to ${MAX_NOTE_LENGTH} characters`],
    createdAt: ['creation time', TIMESTAMP],
  },
};

export const catchUpPlanRecordSchema: RecordSchema<CatchUpPlan> = {
  schema: z
    .object({
      id: idSchema,
      projectId: idSchema,
      createdOn: localDateSchema,
      deficit: z.int(),
      windowDays: catchUpDaysSchema.nullable(),
      active: z.boolean(),
      endedOn: localDateSchema.nullable(),
    })
    .refine((plan) => plan.windowDays === null || plan.deficit > 0, { path: ['deficit'] }),
  fieldTexts: {
    id: ['id', ID],
    projectId: ['project id', ID],
    createdOn: ['start date', DATE],
    deficit: ['count of words to catch up', 'a whole number, above 0 for a window'],
    windowDays: ['window', CATCH_UP_DAYS],
    active: ['active mark', 'true or false'],
    endedOn: ['end date', DATE],
  },
};

export const snapshotStyleRecordSchema: RecordSchema<SnapshotStyle> = {
  schema: z.object({
    projectId: idSchema,
    format: z.enum(SNAPSHOT_FORMATS),
    themeId: z.enum(SNAPSHOT_THEME_IDS),
    accentHex: z.string().regex(/^#[0-9a-f]{6}$/i),
    showFields: z.array(z.enum(SNAPSHOT_FIELDS)),
    caption: createOptionalTextSchema(MAX_CAPTION_LENGTH),
  }),
  fieldTexts: {
    projectId: ['project id', ID],
    format: ['format', describeChoices(SNAPSHOT_FORMATS)],
    themeId: ['theme', describeChoices(SNAPSHOT_THEME_IDS)],
    accentHex: ['accent colour', 'written like #FFB224'],
    showFields: ['list of stats', `chosen from: ${SNAPSHOT_FIELDS.join(', ')}`],
    caption: ['caption', `text of up to ${MAX_CAPTION_LENGTH} characters`],
  },
};

export const settingsRecordSchema: RecordSchema<Settings> = {
  schema: z.object({
    weekStart: weekdaySchema,
    defaultCatchUpDays: catchUpDaysSchema,
    widgetProjectId: idSchema.nullable(),
    appearance: z.enum(APPEARANCES),
    dayEndHour: z.int().min(0).max(MAX_DAY_END_HOUR),
    reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  }),
  fieldTexts: {
    weekStart: ['first day of the week', WEEKDAY],
    defaultCatchUpDays: ['catch-up window', CATCH_UP_DAYS],
    widgetProjectId: ['id of the widget project', ID],
    appearance: ['theme', describeChoices(APPEARANCES)],
    dayEndHour: ['hour that the day ends', `from 0 to ${MAX_DAY_END_HOUR}`],
    reminderTime: ['reminder time', 'written like 19:30'],
  },
};
