import { findActivePlan } from './catch-up-status';
import { formatLongDate } from './date-format';
import { buildGoalContext, calculateTodayGoal } from './goals';
import {
  addDaysToDate,
  fromEpochDay,
  getEarlierDate,
  getLaterDate,
  listDatesInRange,
  toEpochDay,
  type LocalDate,
} from './local-date';
import type { ProgressInput } from './progress-types';
import { getLatestDeadline } from './project-schema';
import { getTimelineDay, type Timeline } from './timeline';
import { isWritingDay, listWritingDayFlags, listWritingDays } from './writing-days';

const SAMPLE_WRITING_DAYS = 14;
const MIN_DATA_DAYS = 3;
/** Keeps a floating-point error in a fractional pace from adding a day. */
const WORD_TOLERANCE = 0.001;

export interface Forecast {
  finishDate: LocalDate;
  /** The recent pace; not rounded. */
  wordsPerWritingDay: number;
  missesDeadline: boolean;
  /** The total that the forecast expects at the end of today; not rounded. */
  writtenAtEndOfToday: number;
}

interface ForecastPoint {
  date: LocalDate;
  /** The expected total at the end of `date`. */
  writtenWords: number;
}

/** Returns the words per writing day in a sample between `minDay` and `endDay`, or 0 without enough data. */
function calculateRecentPace(timeline: Timeline, minDay: number, endDay: number): number {
  const sampleDays = listWritingDays(timeline.project, minDay, endDay).slice(-SAMPLE_WRITING_DAYS);
  const loggedDayCount = timeline.days.filter(({ logCount }) => logCount > 0).length;
  const [firstDay] = sampleDays;
  if (firstDay === undefined || Math.min(sampleDays.length, loggedDayCount) < MIN_DATA_DAYS) return 0;

  // The sum includes words logged on days off after `firstDay`.
  const sampleWords =
    getTimelineDay(timeline, endDay + 1).writtenBefore - getTimelineDay(timeline, firstDay).writtenBefore;
  return sampleWords / sampleDays.length;
}

/** Returns null if the target is met, the pace is unknown or not positive, or no deadline could be that late. */
export function calculateForecast(input: ProgressInput): Forecast | null {
  const { project, today } = input;
  const context = buildGoalContext(input);
  const { timeline } = context;
  if (timeline.written >= project.targetWords) return null;

  // An incomplete day would lower the pace each morning, so today is sampled only once its goal is met.
  const currentDay = toEpochDay(today);
  const { todayGoal, wordsToGo } = calculateTodayGoal(context, currentDay);
  const isTodaySampled = todayGoal !== null && wordsToGo === 0;
  // The missed days before an active plan would give a late date to a writer who meets all of its goals.
  const minDay = Math.max(timeline.startDay, findActivePlan(context, currentDay)?.createdDay ?? -Infinity);
  const pace = calculateRecentPace(timeline, minDay, isTodaySampled ? currentDay : currentDay - 1);
  if (pace <= 0) return null;

  const todayWords = Math.max(0, getTimelineDay(timeline, currentDay).netWords);
  const isTodayIncomplete = !isTodaySampled && isWritingDay(project, today);
  const writtenAtEndOfToday = timeline.written + (isTodayIncomplete ? Math.max(0, pace - todayWords) : 0);

  const neededDayCount = Math.ceil((project.targetWords - writtenAtEndOfToday - WORD_TOLERANCE) / pace);
  const maxDay = toEpochDay(getLatestDeadline(project.startDate));
  const finishDay =
    neededDayCount <= 0 ? currentDay : listWritingDays(project, currentDay + 1, maxDay)[neededDayCount - 1];
  if (finishDay === undefined || finishDay > maxDay) return null;
  return {
    finishDate: fromEpochDay(finishDay),
    wordsPerWritingDay: pace,
    missesDeadline: finishDay > timeline.deadlineDay,
    writtenAtEndOfToday,
  };
}

/** Returns one point per calendar day from today through the finish date or `endDate`, whichever is earlier. */
export function buildForecastSeries(input: ProgressInput, endDate: LocalDate): ForecastPoint[] {
  const forecast = calculateForecast(input);
  if (!forecast) return [];

  const { project, today } = input;
  const lastDate = getEarlierDate(forecast.finishDate, endDate);
  const flags = listWritingDayFlags(project, toEpochDay(today), toEpochDay(lastDate));
  let written = forecast.writtenAtEndOfToday;
  return listDatesInRange(today, lastDate).map((date, index) => {
    if (index > 0 && flags[index]) written += forecast.wordsPerWritingDay;
    return { date, writtenWords: Math.min(project.targetWords, Math.floor(written + WORD_TOLERANCE)) };
  });
}

/** Returns a valid new deadline that the recent pace meets, or null unless the forecast misses the deadline. */
export function suggestDeadline(input: ProgressInput): LocalDate | null {
  // A new catch-up plan has no pace of its own yet, so the days before it are sampled too.
  const forecast = calculateForecast(input) ?? calculateForecast({ ...input, catchUpPlans: [] });
  if (!forecast?.missesDeadline) return null;
  const deadline = getLaterDate(forecast.finishDate, addDaysToDate(input.today, 1));
  return deadline <= getLatestDeadline(input.project.startDate) ? deadline : null;
}

export function describeForecast(finishDate: LocalDate, today: LocalDate): string {
  const dateText = finishDate === today ? 'today' : `on ${formatLongDate(finishDate, today)}`;
  return `At your recent pace you'll finish ${dateText}.`;
}
