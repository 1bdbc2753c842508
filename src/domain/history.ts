import { buildGoalContext, calculateDayStartGoal, buildProjectedGoals } from './goals';
import { fromEpochDay, listDatesInRange, toEpochDay, type LocalDate } from './local-date';
import type { ProgressInput } from './progress-types';
import { getTimelineDay, getWrittenAtStartOfToday } from './timeline';

export interface DailyHistoryEntry {
  date: LocalDate;
  isWritingDay: boolean;
  logCount: number;
  netWords: number;
  /** The goal at the start of the day. After today it assumes that each goal from today on is met. */
  dailyGoal: number | null;
  /** The total at the end of the day; null after today. */
  writtenWords: number | null;
  /** The planned total at the end of the day. */
  plannedWords: number;
}

/** Returns one entry per calendar day, from the start date through the deadline or the last later log. */
export function buildDailyHistory(input: ProgressInput): DailyHistoryEntry[] {
  const context = buildGoalContext(input);
  const { timeline } = context;
  const currentDay = toEpochDay(input.today);
  const projectedGoalsByDay = new Map(
    buildProjectedGoals(context, currentDay).map(({ day, goal }) => [day, goal]),
  );
  // The last element of `timeline.days` is padding.
  const endDate = fromEpochDay(timeline.firstDay + timeline.days.length - 2);

  return listDatesInRange(input.project.startDate, endDate).map((date, index) => {
    const day = timeline.startDay + index;
    const { isWritingDay, logCount, netWords, writtenBefore, plannedAtDayEnd } = getTimelineDay(
      timeline,
      day,
    );
    const writtenAtDayStart = day === currentDay ? getWrittenAtStartOfToday(timeline, day) : writtenBefore;
    const isFuture = day > currentDay;
    return {
      date,
      isWritingDay,
      logCount,
      netWords,
      dailyGoal: isFuture
        ? (projectedGoalsByDay.get(day) ?? null)
        : calculateDayStartGoal(context, day, writtenAtDayStart),
      writtenWords: isFuture ? null : writtenBefore + netWords,
      plannedWords: plannedAtDayEnd,
    };
  });
}
