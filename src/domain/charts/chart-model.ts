import type { DailyHistoryEntry } from '../history';
import { countDaysInRange, toEpochDay, type IsoWeekday } from '../local-date';
import { getBucketUnit, groupDays, type Bucket, type BucketUnit } from './buckets';
import type { ChartHistory } from './chart-history';
import type { ChartRange } from './ranges';
import { buildValueAxis, type ValueAxis } from './value-axis';

/** Goals grow without bound as a missed deadline nears; past this multiple of the bars they leave the chart. */
const MAX_GOAL_RATIO = 2;
/** Keeps the tallest bar and the goal line below the top edge. */
const BAR_AXIS_PADDING_RATIO = 1.08;

/** The values that both charts show for one range. A day index counts days from `range.startDate`. */
export interface ChartModel {
  history: ChartHistory;
  range: ChartRange;
  dayCount: number;
  /** The days of the history that lie in the range. `days[0]` is at `firstDayIndex`. */
  days: readonly DailyHistoryEntry[];
  firstDayIndex: number;
  /** Null when today is outside the range. */
  todayIndex: number | null;
  /** The forecast totals that lie in the range. `forecastTotals[0]` is at `firstForecastIndex`. */
  forecastTotals: readonly number[];
  firstForecastIndex: number;
  unit: BucketUnit;
  buckets: readonly Bucket[];
  barAxis: ValueAxis;
  totalAxis: ValueAxis;
}

function buildBarAxis(buckets: readonly Bucket[]): ValueAxis {
  const netWordCounts = buckets.map(({ netWords }) => netWords);
  const goals = buckets.map(({ goalWords }) => goalWords).filter((goal) => goal !== null);
  const medianGoal = [...goals].sort((first, second) => first - second)[Math.floor(goals.length / 2)] ?? 0;
  const maxVisibleGoal = MAX_GOAL_RATIO * Math.max(medianGoal, ...netWordCounts);
  const maxValue = Math.max(...netWordCounts, Math.min(maxVisibleGoal, Math.max(0, ...goals)));
  return buildValueAxis([0, ...netWordCounts, Math.ceil(maxValue * BAR_AXIS_PADDING_RATIO)]);
}

/** The whole project starts at 0; a week or month spans only its own totals, so that their change is visible. */
function buildTotalAxis(
  range: ChartRange,
  days: readonly DailyHistoryEntry[],
  forecastTotals: readonly number[],
): ValueAxis {
  const totals = range.kind === 'project' ? [0] : [];
  for (const { writtenWords, plannedWords } of days) totals.push(writtenWords ?? plannedWords, plannedWords);
  const axis = buildValueAxis(totals.concat(forecastTotals));
  return axis.ticks.length > 2 ? axis : buildValueAxis([0, axis.minValue, axis.maxValue]);
}

/** Returns the daily `values` that lie in a range of `dayCount` days, where `values[0]` is at `startIndex`. */
function sliceToRange<Value>(values: readonly Value[], startIndex: number, dayCount: number): Value[] {
  return values.slice(Math.max(0, -startIndex), Math.max(0, dayCount - startIndex));
}

export function buildChartModel(history: ChartHistory, range: ChartRange, weekStart: IsoWeekday): ChartModel {
  const dayCount = countDaysInRange(range.startDate, range.endDate);
  const historyStartIndex = toEpochDay(history.startDate) - toEpochDay(range.startDate);
  const todayIndex = toEpochDay(history.today) - toEpochDay(range.startDate);
  const days = sliceToRange(history.days, historyStartIndex, dayCount);
  const firstDayIndex = Math.max(0, historyStartIndex);
  const forecastTotals = sliceToRange(history.forecastTotals, todayIndex, dayCount);
  const unit = getBucketUnit(dayCount);
  const buckets = groupDays(days, unit, weekStart, firstDayIndex, history.goalContext);
  return {
    history,
    range,
    dayCount,
    days,
    firstDayIndex,
    todayIndex: todayIndex >= 0 && todayIndex < dayCount ? todayIndex : null,
    forecastTotals,
    firstForecastIndex: Math.max(0, todayIndex),
    unit,
    buckets,
    barAxis: buildBarAxis(buckets),
    totalAxis: buildTotalAxis(range, days, forecastTotals),
  };
}
