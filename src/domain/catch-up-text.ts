import { getMaxWindowDays } from './catch-up-options';
import { formatShortDate, formatWeekdayDate } from './date-format';
import type { Project } from './entities';
import { MIN_CATCH_UP_DAYS } from './limits';
import type { LocalDate } from './local-date';
import { formatCount, formatNumber } from './number-format';
import type { Tone } from './progress-text';
import type { CatchUpStatus, Progress } from './progress-types';

export interface CatchUpDescription {
  state: CatchUpStatus['state'];
  tone: Tone;
  /** A one-line summary. */
  text: string;
  /** A sentence that follows `text` where there is space. */
  detail: string;
}

function describeActivePlan(
  catchUp: CatchUpStatus,
  progress: Progress,
  today: LocalDate,
): Pick<CatchUpDescription, 'text' | 'detail'> {
  const { windowDays, windowDayNumber, wordsToGo, endDate } = catchUp;
  const { todayGoal, nextWritingDay, isGoalMet } = progress;
  const endDateText = formatWeekdayDate(endDate, today);

  if (windowDays === null) {
    // `todayGoal` is 0 when today's cuts took the total below the target.
    const goal = (todayGoal ?? nextWritingDay?.goal) || progress.wordsToGo;
    return {
      text: `Spread to ${formatShortDate(endDate, today)} · ${formatNumber(goal)} a day`,
      detail: isGoalMet ? "Today's part is done." : "Meet each day's goal and you'll finish on time.",
    };
  }
  const dayText = `${todayGoal === null ? 'Next: catch-up' : 'Catch-up'} day ${windowDayNumber} of ${windowDays}`;
  return {
    text: `${dayText} · ${formatCount(wordsToGo, 'word')} to go`,
    detail: `${isGoalMet ? "Today's part is done. " : ''}The plan runs to ${endDateText}.`,
  };
}

/** Returns null without a plan to report, for an archived project, and in the phases that have no goals. */
export function describeCatchUp(
  { project, progress }: { project: Project; progress: Progress },
  today: LocalDate,
): CatchUpDescription | null {
  const { catchUp, phase } = progress;
  if (!catchUp || project.status === 'archived' || (phase !== 'writingDay' && phase !== 'dayOff'))
    return null;

  const { state } = catchUp;
  switch (state) {
    case 'active':
      return { state, tone: 'accent', ...describeActivePlan(catchUp, progress, today) };
    case 'cleared':
      return {
        state,
        tone: 'success',
        text: "You've caught up",
        detail: "You're back on your original plan.",
      };
    case 'expired':
      return {
        state,
        tone: 'neutral',
        text: `Catch-up ended · ${formatCount(progress.deficit, 'word')} left`,
        detail: "They're now spread over your remaining days.",
      };
  }
}

/** Returns the sentences that the Catch up sheet shows under its options. */
export function listCatchUpNotes(progress: Progress): string[] {
  const { phase, todayLogged, writingDaysLeft, catchUp } = progress;
  const notes: string[] = [];
  if (phase === 'writingDay' && todayLogged > 0) {
    notes.push(`Today's goal includes the ${formatCount(todayLogged, 'word')} you've already logged.`);
  }
  if (phase === 'writingDay' && todayLogged < 0) {
    notes.push(`Today's cut of ${formatCount(-todayLogged, 'word')} comes on top of today's goal.`);
  }
  if (getMaxWindowDays(progress) === null) {
    notes.push(
      writingDaysLeft < MIN_CATCH_UP_DAYS
        ? `A faster catch-up needs at least ${MIN_CATCH_UP_DAYS} writing days.`
        : "You started today on plan, so there's no faster catch-up yet.",
    );
  }
  if (catchUp?.state === 'active') notes.push('This replaces your current plan.');
  return notes;
}
