import fc from 'fast-check';

import { buildLog, buildProject } from '../../../test/support/builders';
import type { Project } from '../entities';
import { addDaysToDate } from '../local-date';
import { getLatestDeadline } from '../project-schema';

import type { CountMode } from './history-types';
import { DEFAULT_IMPORT_CHOICES, getEarliestStartDate, planImport, type ImportChoices } from './import-plan';

/** A day of January 2027 and a delta. The project starts on day 4. */
type DayDelta = [dayOfMonth: number, delta: number];

interface PlanInput {
  rows: DayDelta[];
  logs?: DayDelta[];
  countMode?: CountMode;
  project?: Partial<Project>;
  choices?: Partial<ImportChoices>;
}

function buildPlan({ rows, logs = [], countMode = 'delta', project, choices }: PlanInput) {
  const getDate = (dayOfMonth: number) => addDaysToDate('2026-12-31', dayOfMonth);
  const plan = planImport(
    { countMode, rows: rows.map(([day, delta]) => ({ date: getDate(day), delta, note: null })) },
    {
      project: buildProject(project),
      logs: logs.map(([day, delta]) => buildLog(getDate(day), delta)),
      catchUpPlans: [],
    },
    { ...DEFAULT_IMPORT_CHOICES, ...choices },
  );
  return {
    ...plan,
    included: plan.includedRows.map(({ date, delta }): DayDelta => [Number(date.slice(8)), delta]),
  };
}

describe('existing logs', () => {
  it('skips one row for each log with the same date and delta', () => {
    expect(
      buildPlan({
        rows: [
          [4, 300],
          [4, 300],
        ],
        logs: [[4, 300]],
      }),
    ).toMatchObject({
      included: [[4, 300]],
      rowCounts: { duplicate: 1, new: 1 },
      resultingTotal: 600,
    });
  });

  it.each([
    [false, [[5, 50]]],
    [
      true,
      [
        [4, 300],
        [5, 50],
      ],
    ],
  ])('flags a day with other logs; includesSameDayRows %s', (includesSameDayRows, included) => {
    const plan = buildPlan({
      rows: [
        [4, 300],
        [5, 50],
      ],
      logs: [[4, 120]],
      choices: { includesSameDayRows },
    });
    expect(plan).toMatchObject({ included, rowCounts: { sameDay: 1 } });
  });
});

describe('startingWords', () => {
  it.each([
    [5_000, true, 4_000, 5_000],
    [600, true, 0, 1_000],
    [5_000, false, 5_000, 6_000],
  ])(
    'from %i, isPartOfStartingWords %s leaves %i',
    (before, isPartOfStartingWords, startingWords, resultingTotal) => {
      expect(
        buildPlan({
          rows: [[4, 1_000]],
          project: { startingWords: before },
          choices: { isPartOfStartingWords },
        }),
      ).toMatchObject({ startingWords, resultingTotal });
    },
  );

  it.each<[PlanInput, boolean]>([
    [{ rows: [[4, 5]], project: { startingWords: 9 } }, true],
    [{ rows: [[4, 5]] }, false],
    [{ rows: [[4, 5]], logs: [[4, 5]], project: { startingWords: 9 } }, false],
  ])('asks only if it is positive and there are rows to add: case %#', (input, expected) => {
    expect(buildPlan(input).asksAboutStartingWords).toBe(expected);
  });
});

describe('running totals', () => {
  it("subtracts the project's total before the first date", () => {
    expect(
      buildPlan({
        countMode: 'total',
        rows: [
          [6, 21_000],
          [7, 500],
        ],
        logs: [[4, 300]],
        project: { startingWords: 20_000 },
      }),
    ).toMatchObject({
      included: [
        [6, 700],
        [7, 500],
      ],
      resultingTotal: 21_500,
    });
  });

  it('subtracts the logs between two totals', () => {
    expect(
      buildPlan({
        countMode: 'total',
        rows: [
          [4, 1_000],
          [6, 800],
        ],
        logs: [[5, 500]],
      }),
    ).toMatchObject({
      included: [
        [4, 1_000],
        [6, 300],
      ],
      resultingTotal: 1_800,
    });
  });

  it('replaces startingWords with the totals that are part of it', () => {
    expect(
      buildPlan({
        countMode: 'total',
        rows: [
          [4, 1_000],
          [5, 1_400],
        ],
        project: { startingWords: 2_400 },
        choices: { isPartOfStartingWords: true },
      }),
    ).toMatchObject({
      included: [
        [4, 1_000],
        [5, 1_400],
      ],
      startingWords: 0,
      resultingTotal: 2_400,
    });
  });
});

describe('rows before the start date', () => {
  it.each([
    [true, '2027-01-02', 90],
    [false, '2027-01-04', 50],
  ])('movesStartDate %s gives the start date %s', (movesStartDate, startDate, resultingTotal) => {
    expect(
      buildPlan({
        rows: [
          [2, 40],
          [4, 50],
        ],
        choices: { movesStartDate },
      }),
    ).toMatchObject({ startDate, resultingTotal });
  });

  it.each(['2027-02-22', '2028-02-28', '2028-02-29', '2030-02-28'])(
    'finds the earliest start date that allows the deadline %s',
    (deadline) => {
      const startDate = getEarliestStartDate(deadline);
      expect(getLatestDeadline(startDate) >= deadline).toBe(true);
      expect(getLatestDeadline(addDaysToDate(startDate, -1)) < deadline).toBe(true);
    },
  );
});

it.each<[PlanInput, RegExp]>([
  [{ rows: [[4, -10]] }, /total would be −10/],
  [
    { rows: [[4, -10]], project: { startingWords: 49_995 }, choices: { isPartOfStartingWords: true } },
    /target must be more/,
  ],
  [
    {
      countMode: 'total',
      rows: [[6, 5]],
      logs: [
        [4, 1e7],
        [5, 1e7],
      ],
    },
    /more than 10,000,000/,
  ],
])('reports a result that cannot be stored: case %#', (input, message) => {
  expect(buildPlan(input).errorMessage).toMatch(message);
});

it('adds nothing on a second import with the same choices', () => {
  const buildDaysArbitrary = (minDay: number) =>
    fc.array(fc.tuple(fc.integer({ min: minDay, max: 9 }), fc.constantFrom(-100, 100, 200, 300)), {
      maxLength: 6,
    });
  const inputArbitrary = fc.record({
    rows: buildDaysArbitrary(1).map((rows) => rows.sort(([first], [second]) => first - second)),
    logs: buildDaysArbitrary(4),
    countMode: fc.constantFrom<CountMode>('delta', 'total'),
    project: fc.record({ startingWords: fc.constantFrom(0, 100, 300, 2_000) }),
    choices: fc.record({
      isPartOfStartingWords: fc.boolean(),
      includesSameDayRows: fc.boolean(),
      movesStartDate: fc.boolean(),
    }),
  });

  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { included, startingWords, startDate } = buildPlan(input);
      const secondPlan = buildPlan({
        ...input,
        logs: [...input.logs, ...included],
        project: { startingWords, startDate },
        choices: input.choices,
      });
      expect(secondPlan.included).toEqual([]);
    }),
    { seed: 6, numRuns: 3_000 },
  );
});
