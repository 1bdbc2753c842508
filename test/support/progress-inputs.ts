import fc from 'fast-check';

import { createCatchUpPlan, getMaxWindowDays } from '@/domain/catch-up-options';
import { endCatchUpPlans } from '@/domain/catch-up-plans';
import { addDaysToDate, ISO_WEEKDAYS } from '@/domain/local-date';
import { calculateProgress } from '@/domain/progress';
import type { ProgressInput } from '@/domain/progress-types';
import { countWritingDays } from '@/domain/writing-days';

import { buildLog, buildProject } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 400 };

/** Builds an input for the default project on its first day. */
export function buildInput(overrides: Partial<ProgressInput> = {}): ProgressInput {
  return { project: buildProject(), logs: [], catchUpPlans: [], today: '2027-01-04', ...overrides };
}

/** Builds 70,000 words over 70 days, on day 8 with nothing logged: 7,000 words behind. */
export function buildMissedWeekInput(overrides: Partial<ProgressInput> = {}): ProgressInput {
  const project = buildProject({ targetWords: 70_000, deadline: '2027-03-14' });
  return buildInput({ project, today: '2027-01-11', ...overrides });
}

/** Builds one log per consecutive day from `startDate`. */
export function buildDailyLogs(startDate: string, deltas: readonly number[]) {
  return deltas.map((delta, index) => buildLog(addDaysToDate(startDate, index), delta));
}

export function addTodayLog(input: ProgressInput, delta: number): ProgressInput {
  return delta === 0 ? input : { ...input, logs: [...input.logs, buildLog(input.today, delta)] };
}

/** Logs the words to go on each day from today through `endDate`, which becomes today. */
export function meetGoalsThrough(input: ProgressInput, endDate: string): ProgressInput {
  const metInput = addTodayLog(input, calculateProgress(input).wordsToGo);
  if (input.today >= endDate) return metInput;
  return meetGoalsThrough({ ...metInput, today: addDaysToDate(input.today, 1) }, endDate);
}

/** Starts a plan today if one is offered, limiting `windowDays` to what is offered. */
export function startOfferedPlan(input: ProgressInput, windowDays: number | null): ProgressInput {
  const progress = calculateProgress(input);
  if (!progress.canCatchUp) return input;
  const maxDays = getMaxWindowDays(progress);
  const offeredDays = windowDays === null || maxDays === null ? null : Math.min(windowDays, maxDays);
  const plan = createCatchUpPlan({ ...input, progress }, offeredDays, `plan-${input.catchUpPlans.length}`);
  const earlierPlans = input.catchUpPlans.map(
    (stored) => endCatchUpPlans([stored], input.today)[0] ?? stored,
  );
  return { ...input, catchUpPlans: [...earlierPlans, plan] };
}

const getDate = (dayOffset: number) => addDaysToDate('2027-01-04', dayOffset);

const projectArbitrary = fc
  .record({
    startingWords: fc.oneof(fc.constant(0), fc.nat(30_000)),
    neededWords: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 5_000, max: 120_000 })),
    spanDays: fc.integer({ min: 1, max: 60 }),
    writingWeekdays: fc.oneof(
      fc.constant([...ISO_WEEKDAYS]),
      fc.subarray([...ISO_WEEKDAYS], { minLength: 1 }),
    ),
    timeOff: fc.array(fc.tuple(fc.integer({ min: -10, max: 70 }), fc.nat(12)), { maxLength: 3 }),
  })
  .map(({ startingWords, neededWords, spanDays, writingWeekdays, timeOff }) =>
    buildProject({
      startingWords,
      targetWords: startingWords + neededWords,
      deadline: getDate(spanDays),
      writingWeekdays,
      timeOff: timeOff.map(([offset, length]) => ({
        startDate: getDate(offset),
        endDate: getDate(offset + length),
      })),
    }),
  )
  .filter((project) => countWritingDays(project, project.startDate, project.deadline) > 0);

export const windowDaysArbitrary = fc.integer({ min: 3, max: 14 });

/** One day of use. `goalPercent` is the share of the average daily pace that is logged. */
const dayArbitrary = fc.record({
  goalPercent: fc.oneof(fc.constant(0), fc.integer({ min: -80, max: 260 })),
  planChoice: fc.oneof(
    { weight: 8, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.option(windowDaysArbitrary, { freq: 3 }) },
  ),
});

/** A project after simulated days of logs, cuts and catch-up plans, with today on the last of them. */
export const progressInputArbitrary = fc
  .tuple(projectArbitrary, fc.array(dayArbitrary, { maxLength: 30, size: 'max' }))
  .map(([project, days]) => {
    const spanWritingDays = countWritingDays(project, project.startDate, project.deadline);
    const pace = (project.targetWords - project.startingWords) / spanWritingDays;
    return days.reduce(
      (input, { goalPercent, planChoice }, index) => {
        const delta = Math.max(-calculateProgress(input).written, Math.ceil((pace * goalPercent) / 100));
        const loggedInput = addTodayLog({ ...input, today: getDate(index) }, delta);
        return planChoice === undefined ? loggedInput : startOfferedPlan(loggedInput, planChoice);
      },
      buildInput({ project, today: getDate(-1) }),
    );
  });
