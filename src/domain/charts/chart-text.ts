import { formatDate, formatLongDate, formatRelativeDate } from '../date-format';
import { describeForecast } from '../forecast';
import { formatCount, formatNumber } from '../number-format';
import type { Bucket, BucketUnit } from './buckets';
import type { ChartModel } from './chart-model';
import { formatDateRange } from './ranges';

export const GOAL_LABELS: Record<BucketUnit, string> = {
  day: 'Daily goal',
  week: 'Weekly goal',
  month: 'Monthly goal',
  year: 'Yearly goal',
};

export interface Readout {
  title: string;
  /** Null for a future bucket without logs. */
  wordsText: string | null;
  details: string[];
}

export function getBarChartTitle(unit: BucketUnit): string {
  return `Words a ${unit}`;
}

function formatBucketTitle(bucket: Bucket, { unit, history }: ChartModel): string {
  if (unit === 'day') return formatRelativeDate(bucket.startDate, history.today);
  if (unit === 'week') return formatDateRange(bucket, history.today);
  return formatDate(bucket.startDate, unit === 'month' ? 'MMMM yyyy' : 'yyyy');
}

function describeBucketGoal({ goalWords, writingDayCount }: Bucket, unit: BucketUnit): string {
  if (goalWords !== null) return `Goal ${formatNumber(goalWords)}`;
  if (writingDayCount > 0) return 'No goal';
  return unit === 'day' ? 'Day off' : 'Time off';
}

export function describeBucket(bucket: Bucket, model: ChartModel): Readout {
  const { dayIndex, dayCount, logCount, netWords, writtenWords, plannedWords } = bucket;
  const forecastTotal = model.forecastTotals[dayIndex + dayCount - 1 - model.firstForecastIndex];
  const details = [describeBucketGoal(bucket, model.unit)];
  if (writtenWords !== null) details.push(`Total ${formatNumber(writtenWords)}`);
  else if (forecastTotal !== undefined) details.push(`Forecast ${formatNumber(forecastTotal)}`);
  details.push(`Plan ${formatNumber(plannedWords)}`);
  return {
    title: formatBucketTitle(bucket, model),
    wordsText: writtenWords === null && logCount === 0 ? null : formatCount(netWords, 'word'),
    details,
  };
}

export function joinReadout({ title, wordsText, details }: Readout): string {
  return [title, wordsText, ...details].filter(Boolean).join(', ');
}

function describeRange({ range, history: { today } }: ChartModel): string {
  return `${formatLongDate(range.startDate, today)} to ${formatLongDate(range.endDate, today)}`;
}

/** Returns the bar chart's summary for a screen reader. */
export function summarizeBarChart(model: ChartModel): string {
  const { unit, buckets } = model;
  const introduction = `${getBarChartTitle(unit)}, ${describeRange(model)}.`;
  const loggedBuckets = buckets.filter(({ logCount }) => logCount > 0);
  if (loggedBuckets.length === 0) return `${introduction} No words logged.`;

  const netWords = loggedBuckets.reduce((sum, bucket) => sum + bucket.netWords, 0);
  const metBuckets = loggedBuckets.filter((bucket) => bucket.netWords >= (bucket.goalWords ?? Infinity));
  const bestBucket = loggedBuckets.reduce((best, bucket) =>
    bucket.netWords > best.netWords ? bucket : best,
  );
  const sentences = [
    introduction,
    `${formatCount(netWords, 'word')} over ${formatCount(loggedBuckets.length, unit)}.`,
    `Goal met ${formatCount(metBuckets.length, 'time')}.`,
  ];
  if (bestBucket.netWords > 0) {
    const bestText = `${formatBucketTitle(bestBucket, model)}, ${formatCount(bestBucket.netWords, 'word')}`;
    sentences.push(`Best ${unit}: ${bestText}.`);
  }
  return sentences.join(' ');
}

/** Returns the cumulative chart's summary for a screen reader. */
export function summarizeTotalChart(model: ChartModel): string {
  const { today, forecastFinishDate } = model.history;
  const sentences = [`Total so far, ${describeRange(model)}.`];
  const lastDay = model.days.filter(({ date }) => date <= today).at(-1) ?? model.days.at(-1);
  if (lastDay) {
    const dateText = lastDay.date === today ? 'the end of today' : formatLongDate(lastDay.date, today);
    if (lastDay.writtenWords !== null)
      sentences.push(`${formatCount(lastDay.writtenWords, 'word')} written.`);
    sentences.push(`The plan has ${formatNumber(lastDay.plannedWords)} by ${dateText}.`);
  }
  if (forecastFinishDate && model.forecastTotals.length > 0)
    sentences.push(describeForecast(forecastFinishDate, today));
  return sentences.join(' ');
}
