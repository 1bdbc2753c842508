import { formatUpcomingDate } from './date-format';
import type { LocalDate } from './local-date';
import { formatNumber } from './number-format';
import type { Progress } from './progress-types';

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

interface PaceDescription {
  text: string;
  tone: Tone;
}

/** `formatAmount` formats the deficit, so that a caller can add the unit. */
export function describePace(
  progress: Progress,
  formatAmount: (wordCount: number) => string = formatNumber,
): PaceDescription {
  const { phase, deficit, catchUp } = progress;
  if (phase === 'completed') return { text: 'Target reached', tone: 'success' };
  if (phase === 'notStarted') return { text: 'Not started', tone: 'neutral' };
  if (deficit < 0) return { text: `Ahead by ${formatAmount(-deficit)}`, tone: 'success' };
  if (deficit === 0) return { text: 'On track', tone: 'neutral' };
  return {
    text: `Behind by ${formatAmount(deficit)}`,
    tone: catchUp?.state === 'active' ? 'accent' : 'danger',
  };
}

/** A one-line summary of today: `emphasis` is displayed in bold and `detail` follows it directly. */
interface TodayDescription {
  emphasis: string;
  detail: string;
}

export function describeToday(progress: Progress, today: LocalDate): TodayDescription {
  const { nextWritingDay, todayLogged, todayGoal } = progress;
  const nextGoal = nextWritingDay
    ? ` · ${formatNumber(nextWritingDay.goal)} ${formatUpcomingDate(nextWritingDay.date, today)}`
    : '';
  const remaining = ` · ${formatNumber(progress.remaining)} to go`;

  switch (progress.phase) {
    case 'completed':
      return {
        emphasis: 'Finished',
        detail: todayLogged === 0 ? '' : ` · ${formatNumber(todayLogged)} today`,
      };
    case 'deadlinePassed':
      return { emphasis: 'Deadline passed', detail: remaining };
    case 'noWritingDaysLeft':
      return { emphasis: 'No writing days left', detail: remaining };
    case 'notStarted':
      return { emphasis: 'First goal', detail: nextGoal };
    case 'dayOff':
      return { emphasis: 'Day off', detail: nextGoal };
    case 'writingDay': {
      // The goal is 0 when today's cuts took a completed project below its target.
      if (!todayGoal) return { emphasis: formatNumber(progress.wordsToGo), detail: ' to go today' };
      const goal = ` of ${formatNumber(todayGoal)} today`;
      return progress.isGoalMet
        ? { emphasis: 'Goal met', detail: ` · ${formatNumber(todayLogged)}${goal}` }
        : { emphasis: formatNumber(todayLogged), detail: goal };
    }
  }
}

interface StreakDescription {
  label: 'Streak' | 'Longest streak';
  dayCount: number;
}

export function describeStreak(progress: Progress): StreakDescription {
  return progress.phase === 'completed' || progress.phase === 'deadlinePassed'
    ? { label: 'Longest streak', dayCount: progress.longestStreakDays }
    : { label: 'Streak', dayCount: progress.currentStreakDays };
}
