import type { Project, WordLog } from './entities';
import { toEpochDay } from './local-date';
import { listWritingDayFlags } from './writing-days';

/** The values of one calendar day that do not depend on today's date. */
interface TimelineDay {
  isWritingDay: boolean;
  /** True for a writing day from the start date through the deadline. */
  isScheduled: boolean;
  netWords: number;
  logCount: number;
  /** `startingWords` plus the deltas dated before this day. */
  writtenBefore: number;
  /** Includes this day. */
  writingDaysLeft: number;
  plannedAtDayStart: number;
  plannedAtDayEnd: number;
}

/** A project's schedule and logs, indexed by day. Names that end in `Day` hold epoch days. */
export interface Timeline {
  project: Project;
  written: number;
  totalWritingDays: number;
  startDay: number;
  deadlineDay: number;
  /** The epoch day of `days[0]`. */
  firstDay: number;
  /** Covers the span and any later logs, plus one empty day at each end that stands for all days beyond it. */
  days: readonly TimelineDay[];
}

interface DailyLogTotals {
  /** Both arrays are indexed by the number of days since `firstDay`. */
  netWordCounts: number[];
  logCounts: number[];
  /** The sum of the logs dated on or before `firstDay`, which only an unsaved edit can have. */
  earlierWords: number;
}

/** The arrays reach `minLastDay` or the day after the last log, whichever is later. */
function sumLogsByDay(logs: readonly WordLog[], firstDay: number, minLastDay: number): DailyLogTotals {
  const netWordCounts = new Array<number>(minLastDay - firstDay + 1).fill(0);
  const logCounts = netWordCounts.slice();
  let earlierWords = 0;
  let parsedDate = '';
  let index = 0;
  logs.forEach(({ date, delta }) => {
    // Parsing is the main cost, and logs of one date are usually adjacent.
    if (date !== parsedDate) {
      parsedDate = date;
      index = toEpochDay(date) - firstDay;
      while (logCounts.length <= index + 1) {
        netWordCounts.push(0);
        logCounts.push(0);
      }
    }
    if (index > 0) {
      netWordCounts[index] = (netWordCounts[index] ?? 0) + delta;
      logCounts[index] = (logCounts[index] ?? 0) + 1;
    } else {
      earlierWords += delta;
    }
  });
  return { netWordCounts, logCounts, earlierWords };
}

function buildTimeline(project: Project, logs: readonly WordLog[]): Timeline {
  const { startingWords, targetWords } = project;
  const startDay = toEpochDay(project.startDate);
  const deadlineDay = toEpochDay(project.deadline);
  const spanDayCount = Math.max(0, deadlineDay - startDay + 1);
  const firstDay = startDay - 1;
  const { netWordCounts, logCounts, earlierWords } = sumLogsByDay(logs, firstDay, startDay + spanDayCount);
  const flags = listWritingDayFlags(project, firstDay, firstDay + logCounts.length - 1);
  const totalWritingDays = flags.slice(1, spanDayCount + 1).filter(Boolean).length;

  const days: TimelineDay[] = [];
  let written = startingWords + earlierWords;
  let planned = startingWords;
  let elapsedWritingDays = 0;
  for (let index = 0; index < flags.length; index += 1) {
    const isWritingDay = flags[index] === true;
    const day: TimelineDay = {
      isWritingDay,
      isScheduled: isWritingDay && index > 0 && index <= spanDayCount,
      netWords: netWordCounts[index] ?? 0,
      logCount: logCounts[index] ?? 0,
      writtenBefore: written,
      writingDaysLeft: totalWritingDays - elapsedWritingDays,
      plannedAtDayStart: planned,
      plannedAtDayEnd: planned,
    };
    if (day.isScheduled) {
      elapsedWritingDays += 1;
      planned =
        startingWords + Math.floor(((targetWords - startingWords) * elapsedWritingDays) / totalWritingDays);
      day.plannedAtDayEnd = planned;
    }
    written += day.netWords;
    days.push(day);
  }
  return { project, written, totalWritingDays, startDay, deadlineDay, firstDay, days };
}

const timelinesByLogs = new WeakMap<readonly WordLog[], Timeline>();

/** Memoized by the identity of both arguments: progress, forecast, history and widget share one timeline. */
export function getTimeline(project: Project, logs: readonly WordLog[]): Timeline {
  const cachedTimeline = timelinesByLogs.get(logs);
  if (cachedTimeline?.project === project) return cachedTimeline;
  const timeline = buildTimeline(project, logs);
  timelinesByLogs.set(logs, timeline);
  return timeline;
}

/** Outside `timeline.days`, every field but `isWritingDay` is valid. */
export function getTimelineDay({ days, firstDay }: Timeline, day: number): TimelineDay {
  const timelineDay = days[day - firstDay] ?? days[day < firstDay ? 0 : days.length - 1];
  if (!timelineDay) throw new RangeError(`timeline.days is empty for firstDay ${firstDay}`);
  return timelineDay;
}

/** Returns up to `maxCount` scheduled days on or after `fromDay`. */
export function listScheduledDays(timeline: Timeline, fromDay: number, maxCount: number): number[] {
  const scheduledDays: number[] = [];
  let day = Math.max(fromDay, timeline.startDay);
  for (; day <= timeline.deadlineDay && scheduledDays.length < maxCount; day += 1) {
    if (getTimelineDay(timeline, day).isScheduled) scheduledDays.push(day);
  }
  return scheduledDays;
}

/** Returns the total at the start of today. Unlike `writtenBefore`, it includes logs dated after today. */
export function getWrittenAtStartOfToday(timeline: Timeline, currentDay: number): number {
  return timeline.written - getTimelineDay(timeline, currentDay).netWords;
}
