import { formatShortDate } from '../date-format';
import type { Project, SnapshotField, SnapshotStyle } from '../entities';
import type { LocalDate } from '../local-date';
import { formatCount, formatNumber, formatPercent, pluralizeNoun } from '../number-format';
import { describeStreak } from '../progress-text';
import type { Progress } from '../progress-types';
import type { CardChart } from './chart';
import { collapseWhitespace } from './style';

interface CardStat {
  value: string;
  label: string;
}

/** Everything that the card displays. A hidden field is null or absent from `stats`. */
export interface CardContent {
  title: string | null;
  caption: string | null;
  writtenFraction: number;
  /** The large text inside the donut, and the small text under it. */
  headline: string | null;
  subheadline: string | null;
  stats: CardStat[];
  chart: CardChart | null;
}

interface CardContentInput {
  project: Project;
  progress: Progress;
  style: SnapshotStyle;
  today: LocalDate;
  chart: CardChart | null;
}

function buildDonutText({
  project: { targetWords },
  progress: { written },
  style: { showFields },
}: CardContentInput): Pick<CardContent, 'headline' | 'subheadline'> {
  const showsWords = showFields.includes('words');
  if (showFields.includes('percent')) {
    // Next to a seven-digit target the unit would make the line too small to read.
    const target = targetWords < 1_000_000 ? formatCount(targetWords, 'word') : formatNumber(targetWords);
    const subheadline = showsWords ? `${formatNumber(written)} / ${target}` : null;
    return { headline: formatPercent(written, targetWords), subheadline };
  }
  return showsWords
    ? { headline: formatNumber(written), subheadline: `of ${formatCount(targetWords, 'word')}` }
    : { headline: null, subheadline: null };
}

function buildDaysLeftStat({ project, progress, today }: CardContentInput): CardStat {
  if (progress.phase === 'completed') return { value: 'Done', label: 'Target reached' };
  if (progress.phase === 'deadlinePassed')
    return { value: formatShortDate(project.deadline, today), label: 'Deadline' };
  const dayCount = progress.writingDaysLeft;
  return { value: formatNumber(dayCount), label: `${pluralizeNoun(dayCount, 'Day')} left` };
}

function buildStreakStat({ progress }: CardContentInput): CardStat {
  const { label, dayCount } = describeStreak(progress);
  return label === 'Streak'
    ? { value: formatNumber(dayCount), label: 'Day streak' }
    : { value: formatCount(dayCount, 'day'), label };
}

function buildBestDayStat({ progress: { bestDayWords } }: CardContentInput): CardStat {
  return { value: bestDayWords === null ? '—' : formatNumber(bestDayWords), label: 'Best day' };
}

const STAT_BUILDERS: readonly [SnapshotField, (input: CardContentInput) => CardStat][] = [
  ['daysLeft', buildDaysLeftStat],
  ['streak', buildStreakStat],
  ['bestDay', buildBestDayStat],
];

export function buildCardContent(input: CardContentInput): CardContent {
  const { project, progress, style, chart } = input;
  const statBuilders = STAT_BUILDERS.filter(([field]) => style.showFields.includes(field));
  return {
    title: style.showFields.includes('title') ? collapseWhitespace(project.title) : null,
    // A caption from a backup can contain line breaks.
    caption: collapseWhitespace(style.caption ?? '') || null,
    writtenFraction: progress.written / project.targetWords,
    ...buildDonutText(input),
    stats: statBuilders.map(([, buildStat]) => buildStat(input)),
    chart,
  };
}

/** Returns the card's content as one label for screen readers. */
export function describeCard({ title, caption, headline, subheadline, stats, chart }: CardContent): string {
  const statTexts = stats.map(({ value, label }) => `${label}: ${value}`);
  const chartText = chart && `Progress line from ${chart.startLabel} to ${chart.endLabel}`;
  return ['Preview', title, caption, headline, subheadline, ...statTexts, chartText]
    .filter(Boolean)
    .join(', ');
}

/** The file name is visible to recipients, so it omits a hidden title. */
export function buildImageFileName({ title }: CardContent, today: LocalDate): string {
  return `${title ?? 'Writing progress'} ${today}.png`;
}
