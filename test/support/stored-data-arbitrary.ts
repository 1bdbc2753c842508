import fc from 'fast-check';

import {
  APPEARANCES,
  SNAPSHOT_FIELDS,
  SNAPSHOT_FORMATS,
  SNAPSHOT_THEME_IDS,
  type StoredData,
} from '@/domain/entities';
import {
  MAX_CAPTION_LENGTH,
  MAX_DELTA_WORDS,
  MAX_NOTE_LENGTH,
  MAX_TARGET_WORDS,
  MAX_TITLE_LENGTH,
} from '@/domain/limits';
import { addDaysToDate, fromEpochDay, ISO_WEEKDAYS, toEpochDay } from '@/domain/local-date';
import { getWrittenRangeError, sumDeltas } from '@/domain/project-invariants';
import { findScheduleIssues } from '@/domain/project-schema';

import { buildCatchUpPlan, buildLog, buildProject } from './builders';

const dateArbitrary = fc
  .integer({ min: toEpochDay('2024-01-01'), max: toEpochDay('2028-12-31') })
  .map(fromEpochDay);
const catchUpDaysArbitrary = fc.integer({ min: 3, max: 14 });

/** Any code point, mixed with a lone surrogate and the characters that JSON and SQL escape. */
function createTextArbitrary(maxLength: number) {
  const codePoint = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
  const unit = fc.oneof(codePoint, fc.constantFrom('"', "'", '\\', '\n', '\u2028', '\0', '\ud83d', '?', 'a'));
  return fc.string({ unit, minLength: 1, maxLength, size: 'max' }).filter((text) => text.trim() !== '');
}

const projectArbitrary = fc
  .record({
    id: fc.uuid(),
    title: createTextArbitrary(MAX_TITLE_LENGTH),
    targetWords: fc.integer({ min: 1, max: MAX_TARGET_WORDS }),
    startingWords: fc.nat(100_000),
    startDate: dateArbitrary,
    spanDays: fc.integer({ min: 1, max: 1_500 }),
    writingWeekdays: fc.subarray([...ISO_WEEKDAYS], { minLength: 1 }),
    timeOff: fc.array(
      fc
        .tuple(dateArbitrary, fc.nat(30))
        .map(([startDate, dayCount]) => ({ startDate, endDate: addDaysToDate(startDate, dayCount) })),
      { maxLength: 3 },
    ),
    status: fc.constantFrom('active', 'archived'),
  })
  .map(({ spanDays, ...fields }) =>
    buildProject({ ...fields, deadline: addDaysToDate(fields.startDate, spanDays) }),
  )
  .filter((project) => findScheduleIssues(project).length === 0);

const logFieldsArbitrary = fc.record({
  dayIndex: fc.nat(2_000),
  delta: fc
    .oneof(fc.integer({ min: -500, max: 5_000 }), fc.constant(MAX_DELTA_WORDS))
    .filter((delta) => delta !== 0),
  note: fc.option(createTextArbitrary(MAX_NOTE_LENGTH), { freq: 2 }),
});

const planFieldsArbitrary = fc.record({
  createdOn: dateArbitrary,
  deficit: fc.integer({ min: 1, max: MAX_TARGET_WORDS }),
  windowDays: fc.option(catchUpDaysArbitrary),
});

const styleFieldsArbitrary = fc.record({
  format: fc.constantFrom(...SNAPSHOT_FORMATS),
  themeId: fc.constantFrom(...SNAPSHOT_THEME_IDS),
  accentHex: fc.stringMatching(/^#[0-9A-F]{6}$/),
  showFields: fc.subarray([...SNAPSHOT_FIELDS]),
  caption: fc.option(createTextArbitrary(MAX_CAPTION_LENGTH)),
});

const projectRowsArbitrary = fc
  .tuple(
    projectArbitrary,
    fc.array(logFieldsArbitrary, { maxLength: 20 }),
    fc.array(planFieldsArbitrary, { maxLength: 3 }),
    fc.option(styleFieldsArbitrary),
  )
  .map(([project, logs, plans, style]) => ({
    project,
    logs: logs.map(({ dayIndex, delta, note }, index) =>
      buildLog(addDaysToDate(project.startDate, dayIndex), delta, {
        id: `${project.id}-log-${index}`,
        projectId: project.id,
        note,
      }),
    ),
    // Each plan ends on the earliest `createdOn` of the plans after it, which need not be in date order.
    catchUpPlans: plans.map((plan, index) =>
      buildCatchUpPlan({
        ...plan,
        id: `${project.id}-plan-${index}`,
        projectId: project.id,
        active: false,
        endedOn:
          plans
            .slice(index + 1)
            .map(({ createdOn }) => createdOn)
            .sort()[0] ?? null,
      }),
    ),
    snapshotStyles: style ? [{ ...style, projectId: project.id }] : [],
  }))
  .filter(({ project, logs }) => getWrittenRangeError(project.startingWords + sumDeltas(logs)) === null);

/** Storable data around 2027, including overdue projects, future logs and plans outside their project's span. */
export const storedDataArbitrary: fc.Arbitrary<StoredData> = fc
  .tuple(
    fc.uniqueArray(projectRowsArbitrary, { selector: ({ project }) => project.id, maxLength: 4 }),
    fc.nat(4),
    fc.record({
      weekStart: fc.constantFrom(...ISO_WEEKDAYS),
      defaultCatchUpDays: catchUpDaysArbitrary,
      appearance: fc.constantFrom(...APPEARANCES),
      dayEndHour: fc.nat(6),
      reminderTime: fc.constantFrom(null, '00:00', '07:05', '23:59'),
    }),
  )
  .map(([projectRows, widgetProjectIndex, settings]) => ({
    projects: projectRows.map(({ project }) => project),
    logs: projectRows.flatMap(({ logs }) => logs),
    catchUpPlans: projectRows.flatMap(({ catchUpPlans }) => catchUpPlans),
    snapshotStyles: projectRows.flatMap(({ snapshotStyles }) => snapshotStyles),
    settings: { ...settings, widgetProjectId: projectRows[widgetProjectIndex]?.project.id ?? null },
  }));
