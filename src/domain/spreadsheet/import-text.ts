import { formatShortDate } from '../date-format';
import type { ProjectData } from '../entities';
import { MAX_NOTE_LENGTH } from '../limits';
import type { LocalDate } from '../local-date';
import { formatCount, formatNumber } from '../number-format';
import { sumDeltas } from '../project-invariants';

import type { HistoryRow, ParsedHistory } from './history-types';
import type { ImportPlan } from './import-plan';

/** Formats "3 rows · 4 Jan to 13 Jan" for `rows` in date order. Returns null if there are none. */
export function describeDateRange(rows: readonly HistoryRow[], today: LocalDate): string | null {
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) return null;
  const dates = [...new Set([firstRow.date, lastRow.date])].map((date) => formatShortDate(date, today));
  return `${formatCount(rows.length, 'row')} · ${dates.join(' to ')}`;
}

/** Compares the last running total with the project's total at the end of the same date, after the import. */
function describeTotalMismatch(
  history: ParsedHistory,
  plan: ImportPlan,
  { logs }: ProjectData,
): string | null {
  const lastRow = history.rows.at(-1);
  if (history.countMode !== 'total' || !lastRow || plan.includedRows.length === 0) return null;
  const lastTotal = sumDeltas(history.rows);
  const projectTotal = plan.resultingTotal - sumDeltas(logs.filter(({ date }) => date > lastRow.date));
  if (projectTotal === lastTotal) return null;
  return `Your last running total is ${formatNumber(lastTotal)}, but the project will be at ${formatNumber(projectTotal)} on that day.`;
}

/** Lists what the user should know before importing, beyond the rows and the resulting total. */
export function listImportNotes(
  history: ParsedHistory,
  plan: ImportPlan,
  data: ProjectData,
  hasActivePlan: boolean,
): string[] {
  const { project } = data;
  const editsProject = plan.startDate !== project.startDate || plan.startingWords !== project.startingWords;
  const describeCount = (count: number, noun: string, predicate: string): string | null =>
    count === 0 ? null : `${formatCount(count, noun)} ${predicate}.`;
  const [firstRow] = plan.includedRows;
  const isFirstTotalLower =
    history.countMode === 'total' &&
    firstRow !== undefined &&
    firstRow === plan.rows[0] &&
    firstRow.delta < 0;

  return [
    describeCount(history.invalidRows.length, 'row', "can't be read"),
    describeCount(plan.rowCounts.duplicate, 'row', 'already here will be skipped'),
    describeCount(history.otherMeasureCount, 'row', 'not measured in words will be skipped'),
    describeCount(history.truncatedNoteCount, 'note', `will be shortened to ${MAX_NOTE_LENGTH} characters`),
    isFirstTotalLower
      ? 'The first total is less than the project had before that day, so it counts as a cut.'
      : null,
    describeTotalMismatch(history, plan, data),
    editsProject && hasActivePlan ? 'This changes the schedule, which ends your catch-up plan.' : null,
    history.rows.length + history.invalidRows.length === 0 ? 'No row adds or cuts any words.' : null,
  ].filter((note) => note !== null);
}
