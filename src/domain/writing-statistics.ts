import type { WordLog } from './entities';
import type { DailyHistoryEntry } from './history';
import type { LocalDate } from './local-date';

interface WritingStatistics {
  /** All net words, including those of days off, per elapsed writing day; null before the first such day. */
  averageWords: number | null;
  /** The elapsed days that had a goal. */
  goalDayCount: number;
  goalMetDayCount: number;
  addedWords: number;
  /** Not negative. */
  cutWords: number;
}

/** Today counts as elapsed once it has a log. A day without a goal, as after the deadline, counts only with a log. */
export function calculateWritingStatistics(
  days: readonly DailyHistoryEntry[],
  logs: readonly WordLog[],
  today: LocalDate,
): WritingStatistics {
  let writingDayCount = 0;
  let goalDayCount = 0;
  let goalMetDayCount = 0;
  days.forEach(({ date, isWritingDay, logCount, netWords, dailyGoal }) => {
    if (logCount === 0 && (date >= today || dailyGoal === null)) return;
    if (isWritingDay) writingDayCount += 1;
    if (dailyGoal !== null) goalDayCount += 1;
    if (dailyGoal !== null && netWords >= dailyGoal) goalMetDayCount += 1;
  });

  let addedWords = 0;
  let cutWords = 0;
  logs.forEach(({ delta }) => {
    if (delta > 0) addedWords += delta;
    else cutWords -= delta;
  });
  const averageWords = writingDayCount > 0 ? Math.round((addedWords - cutWords) / writingDayCount) : null;
  return { averageWords, goalDayCount, goalMetDayCount, addedWords, cutWords };
}
