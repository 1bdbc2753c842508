import type { Project, ProjectData } from '../entities';
import { MAX_DELTA_WORDS, MAX_SPAN_YEARS, MIN_DATE } from '../limits';
import { addDaysToDate, addMonthsToDate, getEarlierDate, getLaterDate, type LocalDate } from '../local-date';
import { getWrittenRangeError, sumDeltas } from '../project-invariants';
import { findScheduleIssues, getLatestDeadline } from '../project-schema';

import { DELTA_LIMIT_MESSAGE } from './history-rows';
import type { ParsedHistory } from './history-types';
import { classifyRows, type ClassifiedRow, type RowStatus } from './row-classification';

export interface ImportChoices {
  /** Null until the user has answered. */
  isPartOfStartingWords: boolean | null;
  includesSameDayRows: boolean;
  movesStartDate: boolean;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  isPartOfStartingWords: null,
  includesSameDayRows: false,
  movesStartDate: true,
};

export interface ImportPlan {
  /** Every readable row, in date order. */
  rows: ClassifiedRow[];
  rowCounts: Record<RowStatus, number>;
  includedRows: ClassifiedRow[];
  /** The project's values after the import. */
  startingWords: number;
  startDate: LocalDate;
  resultingTotal: number;
  asksAboutStartingWords: boolean;
  /** The reason, for the user, why the result could not be stored. */
  errorMessage: string | null;
}

/** Returns the earliest start date that keeps the span to `deadline` within MAX_SPAN_YEARS. */
export function getEarliestStartDate(deadline: LocalDate): LocalDate {
  let startDate = addMonthsToDate(deadline, -12 * MAX_SPAN_YEARS);
  while (getLatestDeadline(startDate) < deadline) startDate = addDaysToDate(startDate, 1);
  return getLaterDate(startDate, MIN_DATE);
}

export function isRowIncluded(status: RowStatus, choices: ImportChoices): boolean {
  if (status === 'sameDay') return choices.includesSameDayRows;
  if (status === 'beforeStart') return choices.movesStartDate;
  return status === 'new';
}

function findPlanError(
  project: Project,
  includedRows: readonly ClassifiedRow[],
  total: number,
): string | null {
  if (includedRows.some(({ delta }) => Math.abs(delta) > MAX_DELTA_WORDS)) return DELTA_LIMIT_MESSAGE;
  return getWrittenRangeError(total) ?? findScheduleIssues(project)[0]?.message ?? null;
}

/** Returns what importing `history` would add to the project and change in it. */
export function planImport(
  history: Pick<ParsedHistory, 'rows' | 'countMode'>,
  data: ProjectData,
  choices: ImportChoices,
): ImportPlan {
  const { project, logs } = data;
  const rows = classifyRows(history, data, choices.isPartOfStartingWords === true);
  const rowCounts = { new: 0, duplicate: 0, sameDay: 0, beforeStart: 0 };
  for (const { status } of rows) rowCounts[status] += 1;

  const includedRows = rows.filter(({ status }) => isRowIncluded(status, choices));
  const importedWords = sumDeltas(includedRows);
  const startingWords = Math.max(
    0,
    project.startingWords - (choices.isPartOfStartingWords ? importedWords : 0),
  );
  const startDate = getEarlierDate(project.startDate, includedRows[0]?.date ?? project.startDate);
  const resultingTotal = startingWords + sumDeltas(logs) + importedWords;

  return {
    rows,
    rowCounts,
    includedRows,
    startingWords,
    startDate,
    resultingTotal,
    // Once answered, the question stays visible, so that the answer can be changed.
    asksAboutStartingWords:
      project.startingWords > 0 && (includedRows.length > 0 || choices.isPartOfStartingWords !== null),
    errorMessage: findPlanError({ ...project, startingWords, startDate }, includedRows, resultingTotal),
  };
}
