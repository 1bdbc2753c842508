import type { CatchUpPlan } from './entities';
import { toEpochDay, type LocalDate } from './local-date';
import { getTimelineDay, listScheduledDays, type Timeline } from './timeline';

/** A stored plan, with the epoch days that follow from the schedule and the logs. */
export interface ResolvedPlan {
  plan: CatchUpPlan;
  createdDay: number;
  /** The first day on which the plan cannot apply; Infinity if there is none. */
  endedDay: number;
  /** The window's writing days; null for a spread plan. */
  window: readonly number[] | null;
  /** The first day on which the logs leave no deficit; Infinity if there is none. */
  clearedDay: number;
}

/** Ends every plan on `date` at the latest. Returns only the plans whose `endedOn` changes. */
export function endCatchUpPlans(plans: readonly CatchUpPlan[], date: LocalDate): CatchUpPlan[] {
  return plans
    .filter(({ endedOn }) => endedOn === null || endedOn > date)
    .map((plan) => ({ ...plan, endedOn: date, active: false }));
}

function findClearedDay(timeline: Timeline, fromDay: number, endedDay: number): number {
  for (let day = fromDay; day < endedDay && day <= timeline.deadlineDay; day += 1) {
    const { writtenBefore, netWords, plannedAtDayEnd } = getTimelineDay(timeline, day);
    if (writtenBefore + netWords >= plannedAtDayEnd) return day;
  }
  return Infinity;
}

function resolvePlan(timeline: Timeline, plan: CatchUpPlan, nextPlan: CatchUpPlan | undefined): ResolvedPlan {
  const createdDay = toEpochDay(plan.createdOn);
  // An imported plan may lack the `endedOn` that its successor would have set.
  const endedDay = Math.min(
    plan.endedOn === null ? Infinity : toEpochDay(plan.endedOn),
    nextPlan ? toEpochDay(nextPlan.createdOn) : Infinity,
  );
  const window = plan.windowDays === null ? null : listScheduledDays(timeline, createdDay, plan.windowDays);
  // A window needs a deficit at the start of its first day, which a back-dated log can remove.
  const { writtenBefore, plannedAtDayStart } = getTimelineDay(timeline, createdDay);
  const startsWithoutDeficit = window?.[0] === createdDay && writtenBefore >= plannedAtDayStart;
  const clearedDay = startsWithoutDeficit ? createdDay : findClearedDay(timeline, createdDay, endedDay);
  return { plan, createdDay, endedDay, window, clearedDay };
}

/** Returns the plans ordered by `createdDay`, without those that ended on the day they were created. */
export function resolvePlans(timeline: Timeline, plans: readonly CatchUpPlan[]): ResolvedPlan[] {
  return plans
    .filter(({ createdOn, endedOn }) => endedOn === null || endedOn > createdOn)
    .sort((first, second) => (first.createdOn + first.id < second.createdOn + second.id ? -1 : 1))
    .map((plan, index, sortedPlans) => resolvePlan(timeline, plan, sortedPlans[index + 1]));
}

/** Binary search: `resolvedPlans` is ordered and its day ranges are disjoint. */
export function findApplicablePlan(resolvedPlans: readonly ResolvedPlan[], day: number): ResolvedPlan | null {
  let lowIndex = 0;
  let highIndex = resolvedPlans.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const resolvedPlan = resolvedPlans[middleIndex];
    if (!resolvedPlan || day < resolvedPlan.createdDay) highIndex = middleIndex;
    else if (day >= resolvedPlan.endedDay) lowIndex = middleIndex + 1;
    else return resolvedPlan;
  }
  return null;
}
