import { formatDate } from '../date-format';
import { MAX_DELTA_WORDS, MAX_NOTE_LENGTH } from '../limits';
import type { LocalDate } from '../local-date';
import { formatNumber } from '../number-format';

import type { HistoryEntry } from './history-entries';
import type { CountMode, DateOrder, HistoryCsvOptions, HistoryRow, InvalidRow } from './history-types';
import { processInBatches, type IncrementalTask } from './incremental-task';
import { formatExcerpt, truncateText } from './text-cell';

interface DatedEntry {
  lineNumber: number;
  date: LocalDate;
  secondOfDay: number;
  count: number;
  note: string;
}

interface BuiltRows {
  rows: HistoryRow[];
  invalidRows: InvalidRow[];
  truncatedNoteCount: number;
}

const FIRST_PART_NAMES: Record<DateOrder, string> = {
  dayFirst: 'day',
  monthFirst: 'month',
  yearFirst: 'year',
};

export const DELTA_LIMIT_MESSAGE = `One log can't add or cut more than ${formatNumber(MAX_DELTA_WORDS)} words.`;

/** Returns null for an entry without a count. */
export function resolveEntryDate(
  { lineNumber, dateText, dateCell, count, note }: HistoryEntry,
  dateOrder: DateOrder,
): DatedEntry | InvalidRow | null {
  if (count === null) return null;
  const date = dateCell[dateOrder];
  if (date !== null) return { lineNumber, date, secondOfDay: dateCell.secondOfDay, count, note };
  const firstPart = FIRST_PART_NAMES[dateOrder];
  return { lineNumber, message: `“${formatExcerpt(dateText)}” isn't a date with the ${firstPart} first.` };
}

/** Sorts by date and time. Ties keep the file's order, which is reversed if the file lists the newest first. */
export function* sortEntries(entries: readonly DatedEntry[]): IncrementalTask<DatedEntry[]> {
  const isNewestFirst =
    entries.every((entry, index) => entry.date >= (entries[index + 1]?.date ?? '')) &&
    entries[0]?.date !== entries[entries.length - 1]?.date;
  const entriesByDate = new Map<LocalDate, DatedEntry[]>();
  yield* processInBatches(isNewestFirst ? [...entries].reverse() : entries, (batch) => {
    for (const entry of batch) {
      if (!entriesByDate.get(entry.date)?.push(entry)) entriesByDate.set(entry.date, [entry]);
    }
  });
  return [...entriesByDate.keys()]
    .sort()
    .flatMap(
      (date) =>
        entriesByDate.get(date)?.sort((first, second) => first.secondOfDay - second.secondOfDay) ?? [],
    );
}

/** Converts `entries`, in date order, to rows. An entry that changes nothing gives no row. */
export function* buildRows(
  entries: readonly DatedEntry[],
  countMode: CountMode,
  { earliestDate, today }: HistoryCsvOptions,
): IncrementalTask<BuiltRows> {
  const result: BuiltRows = { rows: [], invalidRows: [], truncatedNoteCount: 0 };
  const tooEarlyMessage =
    earliestDate && `This project can't start before ${formatDate(earliestDate, 'd MMMM yyyy')}.`;
  let previousTotal = 0;

  const getEntryError = ({ date, count }: DatedEntry, delta: number): string | undefined => {
    if (today && date > today) return `${date} is in the future.`;
    if (earliestDate && date < earliestDate) return tooEarlyMessage;
    if (countMode === 'total' && count < 0) return "A running total can't be below 0.";
    // Spreadsheets show 0 for a day that is not filled in.
    if (countMode === 'total' && count === 0) return 'A running total of 0 would cut every word.';
    return Math.abs(delta) > MAX_DELTA_WORDS ? DELTA_LIMIT_MESSAGE : undefined;
  };

  yield* processInBatches(entries, (batch) => {
    for (const entry of batch) {
      const delta = entry.count - previousTotal;
      if (delta === 0) continue;
      const message = getEntryError(entry, delta);
      if (message) {
        result.invalidRows.push({ lineNumber: entry.lineNumber, message });
        continue;
      }
      if (countMode === 'total') previousTotal = entry.count;
      const note = truncateText(entry.note, MAX_NOTE_LENGTH);
      if (note !== entry.note) result.truncatedNoteCount += 1;
      result.rows.push({ date: entry.date, delta, note: note || null });
    }
  });
  return result;
}
