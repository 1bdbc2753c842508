import { screen } from 'expo-router/testing-library';

import type { StoredData } from '@/domain/entities';

import { buildCatchUpPlan, buildLog, buildProject } from '../support/builders';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render-app';

const DAILY_ROWS = 'Date,Words,Note\n2027-01-05,900,Harbour\n2027-01-06,400,';

function renderImportScreen(data: Partial<StoredData> = { projects: [buildProject()] }) {
  return renderApp({ data, today: '2027-01-12', path: '/settings/import-history' });
}

async function previewText(text: string) {
  enterText('Pasted rows', text);
  await pressButton('Preview pasted rows');
}

describe('importing history', () => {
  it('offers to create a project when there is none', async () => {
    await renderImportScreen({});
    await pressButton('Create a project');
    expect(screen).toHavePathname('/new-project');
  });

  it('previews a file, then imports it into the chosen project', async () => {
    const { files, storage } = await renderImportScreen({
      projects: [buildProject(), buildProject({ id: 'project-2', title: 'Tides' })],
    });
    await pressButton('The Salt Orchard');
    await pressControl('radio', 'Tides');
    files.setNextPickedFile('words.csv', DAILY_ROWS);
    await pressButton(/Choose a file/);

    expect(screen.getByText('2 rows · 5 Jan to 6 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Harbour')).toBeOnTheScreen();
    expect(screen.getByText('1,300')).toBeOnTheScreen();
    expect(storage.getData().logs).toEqual([]);

    await pressButton('Import 2 logs');
    expect(screen.getByText('Tides is now at 1,300 words.')).toBeOnTheScreen();
    expect(storage.getData().logs.map(({ projectId }) => projectId)).toEqual(['project-2', 'project-2']);
  });

  it('says how to save a file that is not UTF-8', async () => {
    const { files } = await renderImportScreen();
    files.setNextPickedFile('words.csv', Uint8Array.of(0x43, 0x61, 0x66, 0xe9));
    await pressButton(/Choose a file/);
    expect(screen.getByText(/CSV UTF-8/)).toBeOnTheScreen();
  });

  it('keeps pasted text that cannot be imported', async () => {
    await renderImportScreen();
    await previewText('Chapter one');
    expect(screen.getByText(/No column of dates/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByLabelText('Pasted rows')).toHaveDisplayValue('Chapter one');
  });

  it('asks before closing over pasted text', async () => {
    await renderImportScreen();
    enterText('Pasted rows', DAILY_ROWS);
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks its questions in turn, and Back withdraws the last answer', async () => {
    await renderImportScreen();
    await previewText('Date,Words\n05/01/2027,400\n06/01/2027,900');
    await pressButton(/Day first/);
    await pressButton(/Words written that day/);
    expect(screen.getByText('1,300')).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton(/The total so far/);
    expect(screen.getByText('+500')).toBeOnTheScreen();
  });

  it('rereads a neutral column as running totals on request', async () => {
    await renderImportScreen();
    await previewText(DAILY_ROWS);
    await pressControl('radio', 'Running totals');
    expect(screen.getByText('−500')).toBeOnTheScreen();
  });

  it('lists unreadable and future rows with their line numbers', async () => {
    await renderImportScreen();
    await previewText(`${DAILY_ROWS}\n\n2027-01-07,lots,\n2027-01-13,50,`);
    await pressControl('radio', '2 unreadable');
    expect(screen.getAllByText(/^Line /).map(({ props }) => props.children)).toEqual(['Line 5', 'Line 6']);
    expect(screen.getByText('2027-01-13 is in the future.')).toBeOnTheScreen();
  });

  it('imports only after the question about words already written is answered', async () => {
    const { storage } = await renderImportScreen({ projects: [buildProject({ startingWords: 2_000 })] });
    await previewText(DAILY_ROWS);
    await pressButton('Import 2 logs');
    expect(screen.getByText(/Choose whether these words/)).toBeOnTheScreen();
    await pressControl('radio', /^Yes/);
    await pressButton('Import 2 logs');
    expect(storage.getData().projects).toMatchObject([{ startingWords: 700 }]);
  });

  it('leaves out a day with other logs until it is included', async () => {
    await renderImportScreen({ projects: [buildProject()], logs: [buildLog('2027-01-05', 120)] });
    await previewText(DAILY_ROWS);
    expect(screen.getByText('This day has other logs · left out')).toBeOnTheScreen();
    await pressControl('radio', /^Include/);
    expect(screen.getByRole('button', { name: 'Import 2 logs' })).toBeEnabled();
  });

  it('warns that moving the start date ends the catch-up plan', async () => {
    await renderImportScreen({ projects: [buildProject()], catchUpPlans: [buildCatchUpPlan()] });
    await previewText(`${DAILY_ROWS}\n2027-01-02,70,`);
    expect(screen.getByText(/ends your catch-up plan/)).toBeOnTheScreen();
    await pressControl('radio', /^Keep 4 January/);
    expect(screen.queryByText(/ends your catch-up plan/)).toBeNull();
  });

  it('has nothing to import from rows that the project already has', async () => {
    const logs = [buildLog('2027-01-05', 900), buildLog('2027-01-06', 400)];
    await renderImportScreen({ projects: [buildProject()], logs });
    await previewText(DAILY_ROWS);
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('keeps the preview after a failed write, and imports on the next try', async () => {
    const { storage } = await renderImportScreen();
    await previewText(DAILY_ROWS);
    storage.failNextWrite();
    await pressButton('Import 2 logs');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    await pressButton('Import 2 logs');
    expect(storage.getData().logs).toHaveLength(2);
  });

  it('shows progress and stays open while it saves', async () => {
    const { storage } = await renderImportScreen();
    await previewText(DAILY_ROWS);
    storage.blockNextWrite();
    await pressButton('Import 2 logs');
    await pressButton('Close');
    expect(screen.getByRole('progressbar', { name: 'Saving your logs' })).toBeOnTheScreen();
  });

  it('undoes the import', async () => {
    const { storage } = await renderImportScreen();
    await previewText(DAILY_ROWS);
    await pressButton('Import 2 logs');
    await pressButton('Undo');
    expect(screen.getByText('Import undone')).toBeOnTheScreen();
    expect(storage.getData().logs).toEqual([]);
  });
});

describe('the rows in Settings', () => {
  it('opens the import screen', async () => {
    await renderApp({ path: '/settings' });
    await pressButton('Import from a spreadsheet');
    expect(screen).toHavePathname('/settings/import-history');
  });

  it('shares the logs as a dated CSV file', async () => {
    const data = { projects: [buildProject()], logs: [buildLog('2027-01-04', 900)] };
    const { files, sharing } = await renderApp({ data, path: '/settings' });
    await pressButton('Export logs as CSV');
    expect(sharing.sharedFiles).toMatchObject([
      { fileUri: expect.stringContaining('inkpace-logs-2027-01-04.csv'), fileType: 'csv' },
    ]);
    expect([...files.temporaryFiles.values()]).toEqual([expect.stringContaining('2027-01-04,900,900')]);
  });

  it('says when there are no logs to export', async () => {
    await renderApp({ data: { projects: [buildProject()] }, path: '/settings' });
    await pressButton('Export logs as CSV');
    expect(screen.getByText('There are no logs to export yet.')).toBeOnTheScreen();
  });
});
