import { resolvePlans } from './catch-up-plans';
import type { CatchUpPlan, ProjectData } from './entities';
import {
  calculateBasePace,
  calculateTodayGoal,
  buildProjectedGoals,
  type GoalContext,
  type ProjectedGoal,
} from './goals';
import { MAX_CATCH_UP_DAYS, MIN_CATCH_UP_DAYS } from './limits';
import { fromEpochDay, toEpochDay, type LocalDate } from './local-date';
import { formatCount } from './number-format';
import type { Progress } from './progress-types';
import { getTimeline, getTimelineDay } from './timeline';
import { ValidationError } from './validation-error';

export const WARNING_PACE_MULTIPLE = 3;

interface CatchUpInput extends ProjectData {
  progress: Progress;
  today: LocalDate;
}

/** The result of a plan for a writer who meets each goal. */
export interface CatchUpPreview {
  /** The goal of the plan's first writing day. */
  goal: number;
  /** `goal` minus the base pace. */
  extraWords: number;
  /** The first goal after `backOnPlanDate`; null if that is the last writing day. */
  goalAfter: number | null;
  backOnPlanDate: LocalDate;
  /** One goal per remaining writing day. */
  goals: number[];
  /** The number of leading `goals` that it takes to clear the deficit. */
  catchUpDayCount: number;
  exceedsPaceLimit: boolean;
}

/** Returns the deficit at the start of the first window day, so that today's words count only once. */
function getWindowDeficit({ phase, deficit, todayLogged }: Progress): number {
  return phase === 'writingDay' ? deficit + todayLogged : deficit;
}

/** Returns the longest window that can be offered, or null if only the spread option can. */
export function getMaxWindowDays(progress: Progress): number | null {
  if (progress.writingDaysLeft < MIN_CATCH_UP_DAYS || getWindowDeficit(progress) <= 0) return null;
  return Math.min(MAX_CATCH_UP_DAYS, progress.writingDaysLeft);
}

/** Returns a message for the user if no option can be offered, and null otherwise. */
export function getCatchUpError({ canCatchUp, deficit }: Progress): string | null {
  if (canCatchUp) return null;
  return deficit > 0 ? 'No writing days are left. Extend the deadline first.' : "You're already on plan.";
}

function assertOptionOffered(progress: Progress, windowDays: number | null): void {
  const catchUpError = getCatchUpError(progress);
  if (catchUpError) throw new ValidationError(catchUpError);
  if (windowDays === null) return;
  const maxWindowDays = getMaxWindowDays(progress);
  if (maxWindowDays === null) throw new ValidationError('Only "Spread it out" is available today.');
  if (!Number.isInteger(windowDays) || windowDays < MIN_CATCH_UP_DAYS || windowDays > maxWindowDays) {
    throw new ValidationError(`Choose ${MIN_CATCH_UP_DAYS} to ${formatCount(maxWindowDays, 'writing day')}.`);
  }
}

/** Throws `ValidationError` if the option is not offered. A null `windowDays` selects the spread option. */
export function createCatchUpPlan(
  { project, progress, today }: CatchUpInput,
  windowDays: number | null,
  id: string,
): CatchUpPlan {
  assertOptionOffered(progress, windowDays);
  const deficit = windowDays === null ? progress.deficit : getWindowDeficit(progress);
  return { id, projectId: project.id, createdOn: today, deficit, windowDays, active: true, endedOn: null };
}

function buildProjectedGoalsFromToday(context: GoalContext, currentDay: number): ProjectedGoal[] {
  const { todayGoal, wordsToGo } = calculateTodayGoal(context, currentDay);
  const laterGoals = buildProjectedGoals(context, currentDay);
  if (todayGoal === null) return laterGoals;
  // `todayGoal` is 0 when today's cuts took the total below the target.
  const goal = todayGoal || wordsToGo;
  return [{ day: currentDay, goal, writtenAtDayEnd: context.timeline.written + wordsToGo }, ...laterGoals];
}

/** Reads the logs once, and returns a function that previews an offered option. */
export function createCatchUpPreviewer(input: CatchUpInput): (windowDays: number | null) => CatchUpPreview {
  const { project, logs, today } = input;
  const timeline = getTimeline(project, logs);

  return (windowDays) => {
    const resolvedPlans = resolvePlans(timeline, [createCatchUpPlan(input, windowDays, 'preview')]);
    const goals = buildProjectedGoalsFromToday({ timeline, resolvedPlans }, toEpochDay(today));
    const clearedIndex = goals.findIndex(
      ({ day, writtenAtDayEnd }) => writtenAtDayEnd >= getTimelineDay(timeline, day).plannedAtDayEnd,
    );
    const firstGoal = goals[0];
    const clearingGoal = goals[clearedIndex];
    if (!firstGoal || !clearingGoal) throw new RangeError(`No goal from ${today} on clears the deficit`);

    const paceLimit =
      (WARNING_PACE_MULTIPLE * (project.targetWords - project.startingWords)) / timeline.totalWritingDays;
    return {
      goal: firstGoal.goal,
      extraWords: firstGoal.goal - calculateBasePace(timeline, firstGoal.day),
      goalAfter: goals[clearedIndex + 1]?.goal ?? null,
      backOnPlanDate: fromEpochDay(clearingGoal.day),
      goals: goals.map(({ goal }) => goal),
      catchUpDayCount: clearedIndex + 1,
      exceedsPaceLimit: firstGoal.goal > paceLimit,
    };
  };
}
