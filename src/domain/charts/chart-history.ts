import type { DateRange } from '../entities';
import { buildForecastSeries, calculateForecast } from '../forecast';
import { buildGoalContext, type GoalContext } from '../goals';
import type { DailyHistoryEntry } from '../history';
import {
  addDaysToDate,
  clampDate,
  getLaterDate,
  listDatesInRange,
  toEpochDay,
  type LocalDate,
} from '../local-date';
import type { ProgressInput } from '../progress-types';
import { listWritingDayFlags } from '../writing-days';

/** Limits the days added for a late forecast, so that they do not compress the history. */
const MAX_FORECAST_EXTENSION_RATIO = 0.25;

/** The data of every chart range. It changes only with the project's rows or the date. */
export interface ChartHistory extends DateRange {
  /** One entry per date from `startDate` through `endDate`. */
  days: readonly DailyHistoryEntry[];
  goalContext: GoalContext;
  today: LocalDate;
  deadline: LocalDate;
  forecastFinishDate: LocalDate | null;
  /** Today's written total, then the forecast total of each following day; empty without a forecast. */
  forecastTotals: readonly number[];
}

function listDaysAfter(
  lastDay: DailyHistoryEntry,
  endDate: LocalDate,
  { project, today }: ProgressInput,
): DailyHistoryEntry[] {
  const startDate = addDaysToDate(lastDay.date, 1);
  const flags = listWritingDayFlags(project, toEpochDay(startDate), toEpochDay(endDate));
  return listDatesInRange(startDate, endDate).map((date, index) => ({
    date,
    isWritingDay: flags[index] === true,
    logCount: 0,
    netWords: 0,
    dailyGoal: null,
    writtenWords: date > today ? null : lastDay.writtenWords,
    plannedWords: lastDay.plannedWords,
  }));
}

/** Adds the forecast to `dailyHistory`, with days after the deadline when the forecast ends later. */
export function buildChartHistory(
  input: ProgressInput,
  dailyHistory: readonly DailyHistoryEntry[],
): ChartHistory {
  const { project, today } = input;
  const { startDate, deadline } = project;
  const lastDay = dailyHistory.at(-1);
  if (!lastDay) throw new RangeError(`dailyHistory is empty for startDate ${startDate}`);

  const forecast = project.status === 'archived' ? null : calculateForecast(input);
  const forecastFinishDate = forecast?.finishDate ?? null;
  const maxExtensionDays = Math.ceil(dailyHistory.length * MAX_FORECAST_EXTENSION_RATIO);
  const maxEndDate = addDaysToDate(getLaterDate(lastDay.date, today), maxExtensionDays);
  const endDate = clampDate(forecastFinishDate ?? lastDay.date, lastDay.date, maxEndDate);
  const days = dailyHistory.concat(listDaysAfter(lastDay, endDate, input));

  const todayTotal = days[toEpochDay(today) - toEpochDay(startDate)]?.writtenWords ?? 0;
  const forecastSeries = forecast ? buildForecastSeries(input, endDate) : [];
  const forecastTotals = forecastSeries.map(({ writtenWords }, index) =>
    index === 0 ? todayTotal : writtenWords,
  );
  const goalContext = buildGoalContext(input);
  return { startDate, endDate, days, goalContext, today, deadline, forecastFinishDate, forecastTotals };
}
