import { formatDate } from '../date-format';
import type { LocalDate } from '../local-date';
import { formatCount, formatNumber } from '../number-format';

import type { HistoryEntry } from './history-entries';
import type { AmbiguousHistory, DateOrder } from './history-types';
import { formatExcerpt } from './text-cell';

export interface ColumnSummary {
  index: number;
  heading: string;
  /** The first filled cells below the header. */
  sampleCells: string[];
}

const EXAMPLE_COUNT = 3;
const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export function askForColumn(
  missingOption: 'dateColumnIndex' | 'countColumnIndex',
  columns: readonly ColumnSummary[],
): AmbiguousHistory {
  return {
    status: 'ambiguous',
    missingOption,
    message: `Which column has ${missingOption === 'dateColumnIndex' ? 'the days you wrote' : 'your word counts'}?`,
    choices: columns.map(({ index, heading, sampleCells }) => ({
      label: formatExcerpt(heading) || `Column ${index + 1}`,
      detail: sampleCells.slice(0, EXAMPLE_COUNT).map(formatExcerpt).join(' · '),
      answer: { [missingOption]: index },
    })),
  };
}

export function askForProjectTitle(
  recordsByTitle: ReadonlyMap<string, readonly unknown[]>,
): AmbiguousHistory {
  return {
    status: 'ambiguous',
    missingOption: 'projectTitle',
    message: 'There are several projects here. Which one do you want to import?',
    choices: [...recordsByTitle].map(([projectTitle, records]) => ({
      label: projectTitle || 'No project name',
      detail: formatCount(records.length, 'row'),
      answer: { projectTitle },
    })),
  };
}

/** Each choice shows how `example` reads in one of `orders`. */
export function askForDateOrder(example: HistoryEntry, orders: readonly DateOrder[]): AmbiguousHistory {
  const describeParsedDate = (date: LocalDate | null): string =>
    `${formatExcerpt(example.dateText)} is ${date === null ? 'not a date' : formatDate(date, 'd MMMM yyyy')}`;
  return {
    status: 'ambiguous',
    missingOption: 'dateOrder',
    message: `Which comes first in these dates, ${orders.includes('yearFirst') ? 'the year, ' : ''}the day or the month?`,
    choices: orders.map((dateOrder) => ({
      label: DATE_ORDER_LABELS[dateOrder],
      detail: describeParsedDate(example.dateCell[dateOrder]),
      answer: { dateOrder },
    })),
  };
}

/** `counts` is in date order. */
export function askForCountMode(counts: readonly number[]): AmbiguousHistory {
  const examples = counts.slice(0, EXAMPLE_COUNT).map(formatNumber).join(' · ');
  const sum = counts.reduce((total, count) => total + count, 0);
  return {
    status: 'ambiguous',
    missingOption: 'countMode',
    message: `What do the numbers count? They begin ${examples}.`,
    choices: [
      {
        label: 'Words written that day',
        detail: `${formatCount(sum, 'word')} in all`,
        answer: { countMode: 'delta' },
      },
      {
        label: 'The total so far',
        detail: `${formatCount(counts[counts.length - 1] ?? 0, 'word')} in all`,
        answer: { countMode: 'total' },
      },
    ],
  };
}
