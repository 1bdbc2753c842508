import { formatUpcomingDate } from './date-format';
import type { Project } from './entities';
import type { LocalDate } from './local-date';
import { formatCount, formatNumber, formatPercent, pluralizeNoun } from './number-format';
import { describePace, describeToday } from './progress-text';
import type { Progress } from './progress-types';
import type { WidgetEntryText } from './widget-types';

type GoalText = Omit<WidgetEntryText, 'paceText' | 'paceTone' | 'accessibilityLabel'>;

const formatWords = (wordCount: number): string => formatCount(wordCount, 'word');

function describeWritingDay({ todayGoal, todayLogged, wordsToGo, isGoalMet }: Progress): GoalText {
  // The goal is 0 when today's cuts took a completed project below its target.
  const goalEmphasis = formatNumber(todayGoal ? todayLogged : wordsToGo);
  const goalDetail = todayGoal ? ` of ${formatNumber(todayGoal)}` : ' to go';
  return {
    summaryEmphasis: isGoalMet ? `✓ ${goalEmphasis}` : goalEmphasis,
    summaryDetail: `${goalDetail} today`,
    goalHeading: isGoalMet ? 'Goal met' : "Today's goal",
    goalTone: isGoalMet ? 'success' : 'neutral',
    goalEmphasis,
    goalDetail,
  };
}

/** The text of a final phase does not mention `date`, because the widget keeps it on every later date. */
function describeGoal(progress: Progress, date: LocalDate): GoalText {
  const { phase, nextWritingDay, written, remaining } = progress;
  if (phase === 'writingDay') return describeWritingDay(progress);

  const heading = describeToday(progress, date).emphasis;
  const headingText = { summaryEmphasis: heading, summaryDetail: '', goalHeading: heading };
  if (phase === 'completed') {
    const goalDetail = ` ${pluralizeNoun(written, 'word')}`;
    return { ...headingText, goalTone: 'success', goalEmphasis: formatNumber(written), goalDetail };
  }
  if (!nextWritingDay) {
    return {
      ...headingText,
      goalTone: 'neutral',
      goalEmphasis: formatNumber(remaining),
      goalDetail: ' to go',
    };
  }

  const goalDetail = ` ${formatUpcomingDate(nextWritingDay.date, date)}`;
  return {
    ...headingText,
    ...(phase === 'notStarted' && { summaryEmphasis: 'Starts', summaryDetail: goalDetail }),
    goalTone: 'neutral',
    goalEmphasis: formatNumber(nextWritingDay.goal),
    goalDetail,
  };
}

/** Returns the widget text for `progress`, which was calculated with `date` as today. */
export function describeWidgetEntry(
  { title, targetWords }: Project,
  progress: Progress,
  date: LocalDate,
): WidgetEntryText {
  const goalText = describeGoal(progress, date);
  const pace = describePace(progress, formatWords);
  const sentences = [
    title,
    `${formatPercent(progress.written, targetWords, 0)}, ${formatNumber(progress.written)} of ${formatWords(targetWords)}`,
    `${goalText.goalHeading}: ${goalText.goalEmphasis}${goalText.goalDetail}`,
    pace.text,
  ];
  return {
    ...goalText,
    paceText: pace.text,
    paceTone: pace.tone,
    accessibilityLabel: `${sentences.join('. ')}.`,
  };
}
