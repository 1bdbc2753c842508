import type { DailyHistoryEntry } from './history';
import type { LocalDate } from './local-date';
import { describeDelta } from './log-list';
import { formatCount, formatNumber } from './number-format';
import { clampFraction } from './number-range';

/** `empty`: nothing is logged and nothing was due. `noGoal`: words on a writing day without a goal. */
export type DayStatus =
  'empty' | 'dayOff' | 'missed' | 'cut' | 'belowGoal' | 'goalMet' | 'noGoal' | 'loggedDayOff';

/** `day` is undefined for a date outside the daily history. */
export function getDayStatus(day: DailyHistoryEntry | undefined, today: LocalDate): DayStatus {
  if (!day) return 'empty';
  const { date, isWritingDay, logCount, netWords, dailyGoal } = day;
  if (logCount === 0) {
    if (!isWritingDay) return 'dayOff';
    return date < today && dailyGoal !== null ? 'missed' : 'empty';
  }
  if (netWords < 0) return 'cut';
  if (dailyGoal === null) return isWritingDay ? 'noGoal' : 'loggedDayOff';
  return netWords >= dailyGoal ? 'goalMet' : 'belowGoal';
}

/** Returns the day's words as a fraction of its goal, from 0 to 1; null without a goal. */
export function getGoalFraction(day: DailyHistoryEntry | undefined): number | null {
  return day?.dailyGoal ? clampFraction(day.netWords / day.dailyGoal) : null;
}

/** Describes a day's words against its goal, such as "640 of 1,052 words". */
export function describeDay(day: DailyHistoryEntry | undefined, today: LocalDate): string {
  const { netWords = 0, dailyGoal = null } = day ?? {};
  const progressText = `${formatNumber(netWords)} of ${formatCount(dailyGoal ?? 0, 'word')}`;
  switch (getDayStatus(day, today)) {
    case 'empty':
      return dailyGoal === null ? 'Nothing logged' : `Goal ${formatCount(dailyGoal, 'word')}`;
    case 'dayOff':
      return 'Day off';
    case 'missed':
      return `Missed, ${progressText}`;
    case 'cut':
      return describeDelta(netWords);
    case 'belowGoal':
      return progressText;
    case 'goalMet':
      return `Goal met, ${progressText}`;
    case 'noGoal':
      return formatCount(netWords, 'word');
    case 'loggedDayOff':
      return `Day off, ${formatCount(netWords, 'word')}`;
  }
}
