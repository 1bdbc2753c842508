import type { StoredData } from '@/domain/entities';
import { parseHistoryCsv } from '@/domain/history-csv';
import { DEFAULT_IMPORT_CHOICES, type ImportChoices } from '@/domain/spreadsheet/import-plan';

import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { createTestStore } from '../../test/support/create-test-store';

import { restoreLog } from './log-actions';
import { editProject } from './project-actions';
import { importHistory, undoHistoryImport } from './spreadsheet-import';

const EARLIER_ROWS = '2027-01-02,400,Prologue\n2027-01-05,600,';
const PROJECT_WITH_PLAN = {
  projects: [buildProject({ startingWords: 1_500 })],
  catchUpPlans: [buildCatchUpPlan()],
};

async function createImportFixture(data: Partial<StoredData> = { projects: [buildProject()] }) {
  const { store, services } = await createTestStore(data, '2027-01-12');
  const importRows = (rowsText: string, choices: Partial<ImportChoices> = {}) => {
    const history = parseHistoryCsv(`Date,Daily words,Note\n${rowsText}`);
    if (history.status !== 'parsed') throw new Error(`Expected status "parsed", got "${history.status}"`);
    return importHistory(store, {
      projectId: 'project-1',
      history,
      choices: { ...DEFAULT_IMPORT_CHOICES, ...choices },
    });
  };
  return { store, storage: services.storage, importRows };
}

describe('importHistory', () => {
  it('stores the logs and the project edit, and ends the plan, in one transaction', async () => {
    const { storage, importRows } = await createImportFixture(PROJECT_WITH_PLAN);
    await importRows(EARLIER_ROWS, { isPartOfStartingWords: true });
    expect(storage.transactions).toHaveLength(1);
    expect(storage.getData()).toMatchObject({
      projects: [{ startingWords: 500, startDate: '2027-01-02' }],
      logs: [
        { date: '2027-01-02', delta: 400, note: 'Prologue' },
        { date: '2027-01-05', delta: 600, note: null },
      ],
      catchUpPlans: [{ endedOn: '2027-01-12', active: false }],
    });
  });

  it('keeps the plan when the project is not edited', async () => {
    const { storage, importRows } = await createImportFixture(PROJECT_WITH_PLAN);
    await importRows('2027-01-05,600,', { isPartOfStartingWords: false });
    expect(storage.getData().catchUpPlans).toMatchObject([{ endedOn: null, active: true }]);
  });

  it('lowers startingWords below the sum of the existing cuts', async () => {
    const logs = [buildLog('2027-01-04', -300)];
    const { storage, importRows } = await createImportFixture({
      projects: [buildProject({ startingWords: 600 })],
      logs,
    });
    await importRows('2027-01-05,600,', { isPartOfStartingWords: true });
    expect(storage.getData().projects).toMatchObject([{ startingWords: 0 }]);
  });

  it('requires an answer about startingWords', async () => {
    const { importRows } = await createImportFixture(PROJECT_WITH_PLAN);
    await expect(importRows(EARLIER_ROWS)).rejects.toThrow(/already written/);
  });

  it('rejects the second of two concurrent imports of the same rows', async () => {
    const { storage, importRows } = await createImportFixture();
    const results = await Promise.allSettled([importRows(EARLIER_ROWS), importRows(EARLIER_ROWS)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(storage.getData().logs).toHaveLength(2);
  });

  it('changes nothing when the write fails', async () => {
    const { store, storage, importRows } = await createImportFixture();
    const state = store.getState();
    storage.failNextWrite();
    await expect(importRows(EARLIER_ROWS)).rejects.toThrow();
    expect(store.getState()).toBe(state);
  });
});

describe('undoHistoryImport', () => {
  it('restores the logs, startingWords, the start date and the plan', async () => {
    const { store, storage, importRows } = await createImportFixture({
      ...PROJECT_WITH_PLAN,
      logs: [buildLog('2027-01-06', 9)],
    });
    const data = storage.getData();
    await undoHistoryImport(store, await importRows(EARLIER_ROWS, { isPartOfStartingWords: true }));
    expect(storage.getData()).toEqual({
      ...data,
      projects: [{ ...data.projects[0], updatedAt: expect.any(String) }],
    });
  });

  it('keeps a later log and a later title', async () => {
    const { store, storage, importRows } = await createImportFixture();
    const receipt = await importRows(EARLIER_ROWS);
    await restoreLog(store, buildLog('2027-01-12', 70));
    await editProject(store, 'project-1', { title: 'Tides' });
    await undoHistoryImport(store, receipt);
    expect(storage.getData()).toMatchObject({
      projects: [{ title: 'Tides', startDate: '2027-01-04' }],
      logs: [{ delta: 70 }],
    });
  });

  type Store = Parameters<typeof restoreLog>[0];
  it.each<[string, (store: Store) => Promise<unknown>, RegExp]>([
    ['a log before the old start date', (store) => restoreLog(store, buildLog('2027-01-03', 5)), /first log/],
    [
      'a cut of the imported words',
      (store) => restoreLog(store, buildLog('2027-01-06', -900)),
      /total would be −900/,
    ],
    [
      'a new target',
      (store) => editProject(store, 'project-1', { targetWords: 9_000 }),
      /have changed since/,
    ],
    [
      'a new plan',
      (store) => store.commit(() => [{ type: 'putCatchUpPlan', plan: buildCatchUpPlan() }]),
      /catch-up plan/,
    ],
  ])('is rejected after %s', async (_change, applyLaterChange, message) => {
    const { store, storage, importRows } = await createImportFixture();
    const receipt = await importRows(EARLIER_ROWS);
    await applyLaterChange(store);
    const data = storage.getData();
    await expect(undoHistoryImport(store, receipt)).rejects.toThrow(message);
    expect(storage.getData()).toEqual(data);
  });
});
