import { findApplicablePlan, type ResolvedPlan } from './catch-up-plans';
import type { GoalContext } from './goals';
import { fromEpochDay } from './local-date';
import type { CatchUpStatus } from './progress-types';
import { getTimelineDay, getWrittenAtStartOfToday, type Timeline } from './timeline';

/** The number of days after a plan's end on which its outcome is still reported. */
const CLEARED_REPORT_DAYS = 1;
const EXPIRED_REPORT_DAYS = 14;

function getEndDay(timeline: Timeline, { window }: ResolvedPlan): number {
  return window?.at(-1) ?? timeline.deadlineDay;
}

/** Returns the day on which the plan was cleared, as known on `currentDay`, or null. */
function getClearedDay(timeline: Timeline, resolvedPlan: ResolvedPlan, currentDay: number): number | null {
  if (resolvedPlan.clearedDay < currentDay) return resolvedPlan.clearedDay;
  const { plannedAtDayStart, plannedAtDayEnd } = getTimelineDay(timeline, currentDay);
  // Today is judged by the full total, which includes any logs dated after today.
  const isWindowDayWithoutDeficit =
    resolvedPlan.window?.includes(currentDay) &&
    getWrittenAtStartOfToday(timeline, currentDay) >= plannedAtDayStart;
  return timeline.written >= plannedAtDayEnd || isWindowDayWithoutDeficit ? currentDay : null;
}

/** Returns the plan that applies on `currentDay`, or null if there is none or it is cleared or expired. */
export function findActivePlan(
  { timeline, resolvedPlans }: GoalContext,
  currentDay: number,
): ResolvedPlan | null {
  const resolvedPlan = findApplicablePlan(resolvedPlans, currentDay);
  if (!resolvedPlan || currentDay > getEndDay(timeline, resolvedPlan)) return null;
  return getClearedDay(timeline, resolvedPlan, currentDay) === null ? resolvedPlan : null;
}

/** Returns null if no plan applies, or if its outcome is no longer relevant to the writer. */
export function getCatchUpStatus(
  { timeline, resolvedPlans }: GoalContext,
  currentDay: number,
  canCatchUp: boolean,
): CatchUpStatus | null {
  const resolvedPlan = findApplicablePlan(resolvedPlans, currentDay);
  if (!resolvedPlan) return null;

  const { plan, window } = resolvedPlan;
  const endDay = getEndDay(timeline, resolvedPlan);
  const status = { planId: plan.id, windowDays: window?.length ?? null, windowDayNumber: null };

  const clearedDay = getClearedDay(timeline, resolvedPlan, currentDay);
  if (clearedDay !== null) {
    // A later cut can cause a new deficit, which "cleared" would contradict.
    const isReported = !canCatchUp && clearedDay <= endDay && currentDay - clearedDay <= CLEARED_REPORT_DAYS;
    return isReported
      ? { ...status, state: 'cleared', wordsToGo: 0, endDate: fromEpochDay(clearedDay) }
      : null;
  }

  const wordsToGo = getTimelineDay(timeline, currentDay).plannedAtDayEnd - timeline.written;
  const endDate = fromEpochDay(endDay);
  if (currentDay > endDay) {
    const isReported = canCatchUp && currentDay - endDay <= EXPIRED_REPORT_DAYS;
    return isReported ? { ...status, state: 'expired', wordsToGo, endDate } : null;
  }

  const windowIndex = window?.findIndex((day) => day >= currentDay) ?? -1;
  const windowDayNumber = windowIndex === -1 ? null : windowIndex + 1;
  return { ...status, state: 'active', windowDayNumber, wordsToGo, endDate };
}
