import { buildLog, buildProject } from '../../../test/support/builders';
import type { WordLog } from '../entities';
import { parseHistoryCsv } from '../history-csv';

import { DEFAULT_IMPORT_CHOICES, planImport } from './import-plan';
import { listImportNotes } from './import-text';

function listNotesForTotals(logs: WordLog[]) {
  const history = parseHistoryCsv('Date,Total\n2027-01-05,1000\n2027-01-06,1600');
  if (history.status !== 'parsed') throw new Error(`Expected status "parsed", got "${history.status}"`);
  const data = { project: buildProject(), logs, catchUpPlans: [] };
  return listImportNotes(history, planImport(history, data, DEFAULT_IMPORT_CHOICES), data, false);
}

it('has no note when the project reaches the last running total, whatever is logged later', () => {
  expect(listNotesForTotals([buildLog('2027-01-09', 50)])).toEqual([]);
});

it('says when an excluded day leaves the project off the last running total', () => {
  expect(listNotesForTotals([buildLog('2027-01-06', 50)])).toEqual([
    'Your last running total is 1,600, but the project will be at 1,050 on that day.',
  ]);
});

it('says when the first running total becomes a cut', () => {
  expect(listNotesForTotals([buildLog('2027-01-04', 1_200)])).toEqual([
    expect.stringMatching(/counts as a cut/),
  ]);
});
