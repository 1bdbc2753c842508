import { formatShortDate } from './date-format';
import type { LocalDate } from './local-date';
import { formatCount, formatNumber } from './number-format';
import type { CatchUpStatus, Progress } from './progress-types';

/** Displayed as "`title` · `detail`". */
export interface CatchUpDescription {
  state: CatchUpStatus['state'];
  title: string;
  detail: string;
}

/** Returns null without a plan to report, and in the phases that have no goals. */
export function describeCatchUp(progress: Progress, today: LocalDate): CatchUpDescription | null {
  const { catchUp, phase, todayGoal, nextWritingDay } = progress;
  if (!catchUp || (phase !== 'writingDay' && phase !== 'dayOff')) return null;

  const { state, windowDays, windowDayNumber } = catchUp;
  if (state === 'cleared') return { state, title: "You've caught up", detail: 'Back to your usual pace' };
  if (state === 'expired') {
    return { state, title: 'Catch-up ended', detail: `${formatCount(progress.deficit, 'word')} left` };
  }
  if (windowDays === null) {
    const goal = todayGoal ?? nextWritingDay?.goal ?? 0;
    const title = `Spread to ${formatShortDate(catchUp.endDate, today)}`;
    return { state, title, detail: `${formatNumber(goal || progress.wordsToGo)} a day` };
  }
  const title = `Catch-up day ${windowDayNumber} of ${windowDays}${phase === 'dayOff' ? ' is next' : ''}`;
  return { state, title, detail: `${formatCount(catchUp.wordsToGo, 'word')} to go` };
}
