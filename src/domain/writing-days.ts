import type { Project } from './entities';
import { getEpochDayWeekday, toEpochDay, type LocalDate } from './local-date';

type WritingSchedule = Pick<Project, 'writingWeekdays' | 'timeOff'>;

/** Returns one flag per epoch day from `startDay` through `endDay`: true for a writing day. */
export function listWritingDayFlags(schedule: WritingSchedule, startDay: number, endDay: number): boolean[] {
  const flags = new Array<boolean>(Math.max(0, endDay - startDay + 1)).fill(true);

  for (let offset = 0; offset < 7; offset += 1) {
    if (schedule.writingWeekdays.includes(getEpochDayWeekday(startDay + offset))) continue;
    for (let index = offset; index < flags.length; index += 7) flags[index] = false;
  }
  for (const { startDate, endDate } of schedule.timeOff) {
    // `fill` reads a negative index as an offset from the end.
    const startIndex = Math.max(0, toEpochDay(startDate) - startDay);
    const endIndex = Math.max(0, toEpochDay(endDate) - startDay + 1);
    flags.fill(false, startIndex, endIndex);
  }
  return flags;
}

/** Returns the writing days from `startDay` through `endDay` as ascending epoch days. */
export function listWritingDays(schedule: WritingSchedule, startDay: number, endDay: number): number[] {
  const writingDays: number[] = [];
  listWritingDayFlags(schedule, startDay, endDay).forEach((flag, index) => {
    if (flag) writingDays.push(startDay + index);
  });
  return writingDays;
}

/** Counts the writing days from `startDate` through `endDate`, both included; 0 for a reversed range. */
export function countWritingDays(
  schedule: WritingSchedule,
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return listWritingDays(schedule, toEpochDay(startDate), toEpochDay(endDate)).length;
}

export function isWritingDay(schedule: WritingSchedule, date: LocalDate): boolean {
  return countWritingDays(schedule, date, date) === 1;
}
