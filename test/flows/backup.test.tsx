import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_FILE_BYTES } from '@/stores/read-text-file';

import { EMPTY_DATA } from '../fakes/fake-storage';
import { BACKUP_V1_DATA, BACKUP_V1_DATE, BACKUP_V1_TEXT } from '../support/backup-fixture';
import { buildLog, buildProject } from '../support/builders';
import { pressButton } from '../support/interactions';
import { advanceTimers, renderApp, restartApp } from '../support/render-app';

const CURRENT_DATA = {
  ...EMPTY_DATA,
  projects: [buildProject({ title: 'Harbour Lights' })],
  logs: [buildLog('2027-01-05', 640)],
};

function renderSettings() {
  return renderApp({ data: CURRENT_DATA, today: BACKUP_V1_DATE, path: '/settings' });
}

async function pickFile(services, content = BACKUP_V1_TEXT, byteCount?) {
  services.files.setNextPickedFile('backup.json', content, byteCount);
  await pressButton(/^Import (a )?backup$/);
}

async function renderSettingsAfterImport() {
  const services = await renderSettings();
  await pickFile(services);
  await pressButton('Replace my data');
  return services;
}

describe('exporting a backup', () => {
  it('shares the file and shows the export date, also after a restart', async () => {
    const services = await renderSettings();

    await pressButton('Export backup, Not exported yet');
    await restartApp(services, '/settings');

    expect(services.sharing.sharedFiles).toHaveLength(1);
    expect(screen.getByText('Last exported 12 Jan')).toBeOnTheScreen();
  });

  it('reports a failure and records no export date', async () => {
    const services = await renderSettings();
    services.sharing.failNext('shareFile');

    await pressButton(/^Export backup/);

    expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });
});

describe('importing a backup', () => {
  it('previews the file and the data that it replaces before any write', async () => {
    const services = await renderSettings();

    await pickFile(services);

    expect(screen.getByText('Backup from 12 Jan')).toBeOnTheScreen();
    expect(screen.getByText('3 projects · 6 logs · 10,180 words')).toBeOnTheScreen();
    expect(screen.getByText('1 project · 1 log · 640 words')).toBeOnTheScreen();
    expect(screen.getByText('5 Jan · Harbour Lights')).toBeOnTheScreen();
    expect(services.storage.transactions).toEqual([]);
  });

  it('replaces the data and applies its settings on confirmation', async () => {
    const services = await renderSettingsAfterImport();

    expect(services.storage.getData()).toEqual(BACKUP_V1_DATA);
    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    expect(screen.getByText('Sunday')).toBeOnTheScreen();
    expect(screen.queryByText('Import this backup?')).not.toBeOnTheScreen();
  });

  it('imports once when the closing sheet receives another tap', async () => {
    const services = await renderSettings();
    await pickFile(services);
    const confirmButton = screen.getByRole('button', { name: 'Replace my data' });

    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTimers(0);
    fireEvent.press(confirmButton);
    await advanceTimers();

    expect(services.storage.transactions).toHaveLength(1);
  });

  it('changes nothing on Cancel', async () => {
    const services = await renderSettings();
    await pickFile(services);

    await pressButton('Cancel');

    expect(services.storage.transactions).toEqual([]);
    expect(screen.getByRole('button', { name: 'Import backup' })).toBeOnTheScreen();
    expect(screen.queryByText('Restore earlier data')).not.toBeOnTheScreen();
  });

  it('opens no sheet when the picker is cancelled', async () => {
    await renderSettings();

    await pressButton('Import backup');

    expect(screen.queryByText(/Import this backup|Couldn't import/)).not.toBeOnTheScreen();
  });

  it.each([
    ['invalid JSON', '{"format":', /isn't valid JSON/],
    ['a later version', BACKUP_V1_TEXT.replace('"version": 1', '"version": 2'), /version 2, from a newer/],
    [
      'an invalid record',
      BACKUP_V1_TEXT.replace('"date": "2024-02-29"', '"date": "2024-02-30"'),
      /^Log 6 .*“2024-02-30”/,
    ],
  ])('rejects %s and changes nothing', async (_name, content, expectedMessage) => {
    const services = await renderSettings();

    await pickFile(services, content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.storage.transactions).toEqual([]);
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const services = await renderSettings();

    await pickFile(services, BACKUP_V1_TEXT, MAX_FILE_BYTES + 1);

    expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
    expect(services.files.pickedFileReadCount).toBe(0);
  });

  it('offers to choose another file after a read failure', async () => {
    const services = await renderSettings();
    services.files.failNext('readBytes');
    await pickFile(services);
    expect(screen.getByText("Couldn't read the file, try again")).toBeOnTheScreen();

    services.files.setNextPickedFile('backup.json', BACKUP_V1_TEXT);
    await pressButton('Choose a file');

    expect(screen.getByText('Import this backup?')).toBeOnTheScreen();
  });

  it('keeps the preview open for a retry when the recovery copy cannot be saved', async () => {
    const services = await renderSettings();
    await pickFile(services);
    services.files.failNext('writeDocument');

    await pressButton('Replace my data');
    expect(screen.getByText("Couldn't save, try again. Nothing was replaced.")).toBeOnTheScreen();
    expect(services.storage.getData()).toEqual(CURRENT_DATA);

    await pressButton('Replace my data');
    expect(services.storage.getData()).toEqual(BACKUP_V1_DATA);
  });

  it('reports a write that fails after the sheet was closed', async () => {
    const services = await renderSettings();
    await pickFile(services);
    const unblockWrite = services.storage.blockNextWrite();
    services.storage.failNextWrite();
    await pressButton('Replace my data');
    fireEvent(screen.getByLabelText('Import this backup?'), 'accessibilityEscape');
    await advanceTimers();

    unblockWrite();
    await advanceTimers();

    expect(screen.getByText("Couldn't import")).toBeOnTheScreen();
  });

  it('fills the empty home screen and closes the sheet', async () => {
    const services = await renderApp({ today: BACKUP_V1_DATE });
    await pickFile(services);

    await pressButton('Import');

    expect(screen.getByText('The Salt Orchard')).toBeOnTheScreen();
    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    expect(screen.queryByText('Import this backup?')).not.toBeOnTheScreen();
  });
});

describe('restoring earlier data', () => {
  it('is offered after a restart and brings back the replaced data', async () => {
    const services = await renderSettingsAfterImport();
    await restartApp(services, '/settings');

    await pressButton('Restore earlier data, As it was on 12 Jan at 12:00');
    await pressButton('Replace my data');

    expect(services.storage.getData()).toEqual(CURRENT_DATA);
    expect(screen.getByText('Earlier data restored')).toBeOnTheScreen();
    expect(screen.queryByText('Restore earlier data?')).not.toBeOnTheScreen();
  });

  it('names the logs added since the copy, newest first', async () => {
    const services = await renderSettingsAfterImport();
    const { id: projectId } = BACKUP_V1_DATA.projects[0];
    await services.storage.write([
      { type: 'putLogs', projectId, logs: [buildLog('2027-01-13', 777, { projectId })] },
    ]);
    await restartApp(services, '/settings');

    await pressButton(/^Restore earlier data/);

    expect(screen.getByText('Restoring undoes 7 logs added or changed since then.')).toBeOnTheScreen();
    expect(screen.getAllByText(/ · The Salt Orchard$/)[0]).toHaveTextContent('13 Jan · The Salt Orchard');
    expect(screen.getByText('+777')).toBeOnTheScreen();
  });

  it('can itself be undone by a second restore', async () => {
    const services = await renderSettingsAfterImport();
    await pressButton(/^Restore earlier data/);
    await pressButton('Replace my data');

    await pressButton(/^Restore earlier data/);
    await pressButton('Replace my data');

    expect(services.storage.getData()).toEqual(BACKUP_V1_DATA);
  });

  it('reports an unreadable copy and keeps it', async () => {
    const services = await renderSettingsAfterImport();
    services.files.failNext('readDocument');

    await pressButton(/^Restore earlier data/);

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
    expect(services.files.documents.size).toBe(1);
  });
});
