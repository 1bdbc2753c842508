import { findApplicablePlan, type ResolvedPlan } from './catch-up-plans';
import type { GoalContext } from './goals';
import { fromEpochDay } from './local-date';
import type { CatchUpStatus } from './progress-types';
import { getTimelineDay, getWrittenAtStartOfToday, type Timeline } from './timeline';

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

/** Returns null if no plan applies, or if its outcome is no longer relevant to the writer. */
export function getCatchUpStatus(
  { timeline, resolvedPlans }: GoalContext,
  currentDay: number,
  canCatchUp: boolean,
): CatchUpStatus | null {
  const resolvedPlan = findApplicablePlan(resolvedPlans, currentDay);
  if (!resolvedPlan) return null;

  const { plan, window } = resolvedPlan;
  const endDay = window?.at(-1) ?? timeline.deadlineDay;
  const status = { planId: plan.id, windowDays: window?.length ?? null, windowDayNumber: null };

  const clearedDay = getClearedDay(timeline, resolvedPlan, currentDay);
  if (clearedDay !== null) {
    const isRecent = clearedDay <= endDay && currentDay - clearedDay <= 1;
    return isRecent ? { ...status, state: 'cleared', wordsToGo: 0, endDate: fromEpochDay(clearedDay) } : null;
  }

  const wordsToGo = getTimelineDay(timeline, currentDay).plannedAtDayEnd - timeline.written;
  const endDate = fromEpochDay(endDay);
  if (currentDay > endDay) return canCatchUp ? { ...status, state: 'expired', wordsToGo, endDate } : null;

  const windowIndex = window?.findIndex((day) => day >= currentDay) ?? -1;
  const windowDayNumber = windowIndex === -1 ? null : windowIndex + 1;
  return { ...status, state: 'active', windowDayNumber, wordsToGo, endDate };
}
