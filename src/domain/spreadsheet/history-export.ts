import Papa from 'papaparse';

import type { ProjectData } from '../entities';
import type { LocalDate } from '../local-date';
import { compareLogs } from '../log-list';

import { processInBatches, runSubtask, type IncrementalTask } from './incremental-task';
import { FORMULA_PREFIX } from './text-cell';

type ExportRow = [project: string, date: LocalDate, words: number, runningTotal: number, note: string | null];

const HEADINGS = ['Project', 'Date', 'Words', 'Running total', 'Note'];
const LINE_END = '\r\n';
/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

export function getHistoryCsvFileName(date: LocalDate): string {
  return `inkpace-logs-${date}.csv`;
}

/** Numbers a repeated title, since the title is all that identifies a project on import. */
function getUniqueTitle(title: string, usedTitles: ReadonlySet<string>): string {
  let uniqueTitle = title;
  for (let number = 2; usedTitles.has(uniqueTitle); number += 1) uniqueTitle = `${title} (${number})`;
  return uniqueTitle;
}

/** Serializes the logs of `projects`, each project in date order. */
export function* serializeHistoryCsv(projects: readonly ProjectData[]): IncrementalTask<string> {
  const chunks = [BYTE_ORDER_MARK, HEADINGS.join(','), LINE_END];
  const usedTitles = new Set<string>();

  for (const [index, { project, logs }] of projects.entries()) {
    if (logs.length === 0) continue;
    const title = getUniqueTitle(project.title.trim().normalize(), usedTitles);
    usedTitles.add(title);
    let runningTotal = project.startingWords;
    const task = processInBatches([...logs].sort(compareLogs), (batch) => {
      const rows = batch.map(({ date, delta, note }): ExportRow => {
        runningTotal += delta;
        return [title, date, delta, runningTotal, note];
      });
      const batchText = Papa.unparse(rows, {
        newline: LINE_END,
        quotes: [true, false, false, false, true],
        escapeFormulae: FORMULA_PREFIX,
      });
      // `unparse` concatenates cell by cell. Joining copies the result to one string, which frees those pieces.
      chunks.push([batchText, LINE_END].join(''));
    });
    yield* runSubtask(task, index / projects.length, (index + 1) / projects.length);
  }
  return chunks.join('');
}
