import type { DateRange } from '../entities';
import { calculateDayStartGoal, type GoalContext } from '../goals';
import type { DailyHistoryEntry } from '../history';
import { getIsoWeekday, toEpochDay, type IsoWeekday, type LocalDate } from '../local-date';
import { getTimelineDay } from '../timeline';

export type BucketUnit = 'day' | 'week' | 'month' | 'year';

/** The longest range, in days, that each unit draws with distinguishable bars on a 320-point screen. */
const MAX_DAYS_BY_UNIT = { day: 120, week: 730, month: 4_400 };

/** The days of one bar. The first and last bucket of a range can be shorter than their unit. */
export interface Bucket extends DateRange {
  /** The index of `startDate` in the chart's range. */
  dayIndex: number;
  dayCount: number;
  writingDayCount: number;
  logCount: number;
  netWords: number;
  /** The goal at the start of the bucket; null if no day has one. */
  goalWords: number | null;
  /** The total on the last day that is not after today; null for a future bucket. */
  writtenWords: number | null;
  plannedWords: number;
}

export function getBucketUnit(dayCount: number): BucketUnit {
  if (dayCount <= MAX_DAYS_BY_UNIT.day) return 'day';
  if (dayCount <= MAX_DAYS_BY_UNIT.week) return 'week';
  return dayCount <= MAX_DAYS_BY_UNIT.month ? 'month' : 'year';
}

function isFirstDayOfUnit(unit: BucketUnit, date: LocalDate, weekStart: IsoWeekday): boolean {
  if (unit === 'week') return getIsoWeekday(date) === weekStart;
  return unit === 'day' || date.endsWith(unit === 'month' ? '-01' : '-01-01');
}

function createBucket(date: LocalDate, dayIndex: number): Bucket {
  return {
    startDate: date,
    endDate: date,
    dayIndex,
    dayCount: 0,
    writingDayCount: 0,
    logCount: 0,
    netWords: 0,
    goalWords: null,
    writtenWords: null,
    plannedWords: 0,
  };
}

/** Sums the daily goals as if each were met. The actual ones would count the words of a missed day again. */
function calculateGroupGoal({ startDate, dayCount }: Bucket, context: GoalContext): number {
  const startDay = toEpochDay(startDate);
  const { writtenBefore } = getTimelineDay(context.timeline, startDay);
  let goalWords = 0;
  for (let day = startDay; day < startDay + dayCount; day += 1)
    goalWords += calculateDayStartGoal(context, day, writtenBefore + goalWords) ?? 0;
  return goalWords;
}

/** Groups consecutive `days` by `unit`. `days[0]` is at `firstDayIndex` in the chart's range. */
export function groupDays(
  days: readonly DailyHistoryEntry[],
  unit: BucketUnit,
  weekStart: IsoWeekday,
  firstDayIndex: number,
  goalContext: GoalContext,
): Bucket[] {
  const buckets: Bucket[] = [];
  let bucket: Bucket | undefined;
  days.forEach((day, index) => {
    if (!bucket || isFirstDayOfUnit(unit, day.date, weekStart)) {
      bucket = createBucket(day.date, firstDayIndex + index);
      buckets.push(bucket);
    }
    bucket.endDate = day.date;
    bucket.dayCount += 1;
    bucket.writingDayCount += Number(day.isWritingDay);
    bucket.logCount += day.logCount;
    bucket.netWords += day.netWords;
    if (day.dailyGoal !== null) bucket.goalWords = (bucket.goalWords ?? 0) + day.dailyGoal;
    bucket.writtenWords = day.writtenWords ?? bucket.writtenWords;
    bucket.plannedWords = day.plannedWords;
  });
  // The goals of a future bucket already assume that each one is met.
  return buckets.map((group) =>
    unit === 'day' || group.writtenWords === null
      ? group
      : { ...group, goalWords: calculateGroupGoal(group, goalContext) || null },
  );
}

/** Returns the index of the bucket that contains `dayIndex`, which may be fractional, or of the nearest one. */
export function findBucketIndex(buckets: readonly Bucket[], dayIndex: number): number {
  const index = buckets.findIndex((bucket) => dayIndex < bucket.dayIndex + bucket.dayCount);
  return index === -1 ? buckets.length - 1 : index;
}
