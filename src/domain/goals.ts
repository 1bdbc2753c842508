import { findApplicablePlan, resolvePlans, type ResolvedPlan } from './catch-up-plans';
import type { ProjectData } from './entities';
import { getTimeline, getTimelineDay, getWrittenAtStartOfToday, type Timeline } from './timeline';

/** Everything that goals are calculated from. Building it is the only step that reads the logs. */
export interface GoalContext {
  timeline: Timeline;
  resolvedPlans: readonly ResolvedPlan[];
}

interface TodayGoal {
  todayGoal: number | null;
  wordsToGo: number;
}

/** A scheduled day of a projection in which each goal is met exactly. */
export interface ProjectedGoal {
  day: number;
  goal: number;
  writtenAtDayEnd: number;
}

export function buildGoalContext({ project, logs, catchUpPlans }: ProjectData): GoalContext {
  const timeline = getTimeline(project, logs);
  return { timeline, resolvedPlans: resolvePlans(timeline, catchUpPlans) };
}

/** Returns the daily goal of a writer who is exactly on plan. `day` must be a scheduled day. */
export function calculateBasePace(timeline: Timeline, day: number): number {
  const { plannedAtDayStart, writingDaysLeft } = getTimelineDay(timeline, day);
  return Math.ceil((timeline.project.targetWords - plannedAtDayStart) / writingDaysLeft);
}

/** Returns the words that a catch-up window adds to the base pace on `day`, or null if none applies. */
function findWindowExtraWords(context: GoalContext, day: number, writtenAtDayStart: number): number | null {
  const resolvedPlan = findApplicablePlan(context.resolvedPlans, day);
  if (!resolvedPlan?.window?.includes(day) || resolvedPlan.clearedDay < day) return null;
  if (writtenAtDayStart >= getTimelineDay(context.timeline, day).plannedAtDayStart) return null;
  return Math.ceil(resolvedPlan.plan.deficit / resolvedPlan.window.length);
}

/** Returns the goal at the start of `day`; null if `day` is not scheduled or the target is already met. */
export function calculateDayStartGoal(
  context: GoalContext,
  day: number,
  writtenAtDayStart: number,
): number | null {
  const { timeline } = context;
  const { isScheduled, writingDaysLeft, plannedAtDayEnd } = getTimelineDay(timeline, day);
  const remaining = timeline.project.targetWords - writtenAtDayStart;
  if (!isScheduled || remaining <= 0) return null;

  const spreadGoal = Math.ceil(remaining / writingDaysLeft);
  const extraWords = findWindowExtraWords(context, day, writtenAtDayStart);
  if (extraWords === null) return spreadGoal;
  const windowPace = Math.max(calculateBasePace(timeline, day) + extraWords, spreadGoal);
  return Math.min(windowPace, plannedAtDayEnd - writtenAtDayStart);
}

export function calculateTodayGoal(context: GoalContext, currentDay: number): TodayGoal {
  const { timeline } = context;
  const { isScheduled, netWords, plannedAtDayEnd } = getTimelineDay(timeline, currentDay);
  const remaining = timeline.project.targetWords - timeline.written;
  const writtenAtDayStart = getWrittenAtStartOfToday(timeline, currentDay);
  const dayStartGoal = calculateDayStartGoal(context, currentDay, writtenAtDayStart);

  if (dayStartGoal === null) {
    const isCutBelowTarget = isScheduled && remaining > 0;
    return isCutBelowTarget ? { todayGoal: 0, wordsToGo: remaining } : { todayGoal: null, wordsToGo: 0 };
  }
  const isWindowCleared =
    timeline.written >= plannedAtDayEnd &&
    findWindowExtraWords(context, currentDay, writtenAtDayStart) !== null;
  const todayGoal =
    isWindowCleared && remaining > 0
      ? Math.min(calculateBasePace(timeline, currentDay), dayStartGoal)
      : dayStartGoal;
  return { todayGoal, wordsToGo: Math.max(0, todayGoal - netWords) };
}

/** Returns the goals after `currentDay`, assuming that today's goal and each later one is met. */
export function buildProjectedGoals(context: GoalContext, currentDay: number): ProjectedGoal[] {
  const { timeline } = context;
  const projectedGoals: ProjectedGoal[] = [];
  let written = timeline.written + calculateTodayGoal(context, currentDay).wordsToGo;
  for (let day = Math.max(currentDay + 1, timeline.startDay); day <= timeline.deadlineDay; day += 1) {
    // A writer who is on plan and meets each goal stays on plan, so a cleared window never resumes.
    const goal = calculateDayStartGoal(context, day, written);
    if (goal === null) continue;
    written += goal;
    projectedGoals.push({ day, goal, writtenAtDayEnd: written });
  }
  return projectedGoals;
}
