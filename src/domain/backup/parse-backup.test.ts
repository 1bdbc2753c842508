import { BACKUP_V1_DATA, BACKUP_V1_TEXT } from '../../../test/support/backup-fixture';
import { ValidationError } from '../validation-error';
import { parseBackup } from './parse-backup';

function editFixture(editFile) {
  const file = JSON.parse(BACKUP_V1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

function editRecord(table, index, fields) {
  return editFixture((file) => Object.assign(file[table][index], fields));
}

function getErrorMessage(text) {
  try {
    parseBackup(text);
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
  throw new Error('parseBackup accepted the text');
}

describe('parseBackup', () => {
  it('reads every table of the version 1 fixture', () => {
    expect(parseBackup(BACKUP_V1_TEXT)).toEqual({
      exportedAt: '2027-01-12T18:30:00.000Z',
      data: BACKUP_V1_DATA,
    });
  });

  it('drops unknown keys', () => {
    expect(parseBackup(editRecord('logs', 0, { mood: 'good' })).data).toEqual(BACKUP_V1_DATA);
  });

  it.each([
    ['a log dated long after today and the deadline', 'logs', 0, { date: '2199-12-31' }],
    ['a note of 200 characters outside the BMP', 'logs', 0, { note: '📚'.repeat(200) }],
    ['a plan created before the current span', 'catchUpPlans', 0, { createdOn: '2020-01-01' }],
    ['a plan created after the current span', 'catchUpPlans', 1, { createdOn: '2030-01-01' }],
    ['a plan that ends before it was created', 'catchUpPlans', 0, { createdOn: '2027-01-20' }],
    ['a spread plan with a negative deficit', 'catchUpPlans', 0, { deficit: -200 }],
    [
      'time off outside the span',
      'projects',
      0,
      { timeOff: [{ startDate: '2020-01-01', endDate: '2020-01-01' }] },
    ],
  ])('accepts %s', (_name, table, index, fields) => {
    expect(parseBackup(editRecord(table, index, fields)).data[table][index]).toMatchObject(fields);
  });

  it.each([
    ['an empty file', '', "isn't valid JSON"],
    ['CSV', 'date,words\n2027-01-04,500', "isn't valid JSON"],
    ['null', 'null', "isn't an Inkpace backup"],
    ['an array', '[]', "isn't an Inkpace backup"],
    ["another app's JSON", '{"version":1,"projects":[]}', "isn't an Inkpace backup"],
    [
      'a later version with other tables',
      '{"format":"inkpace-backup","version":2}',
      'version 2, from a newer',
    ],
    ['version 0', editFixture((file) => (file.version = 0)), 'It reads version 1'],
    ['a version that is a string', editFixture((file) => (file.version = '1')), 'It reads version 1'],
    ['a missing table', editFixture((file) => delete file.logs), 'list of logs is missing'],
    ['missing settings', editFixture((file) => delete file.settings), 'list of settings is missing'],
    ['an invalid export date', editFixture((file) => (file.exportedAt = 'today')), 'export date is missing'],
    ['a null record', editFixture((file) => (file.logs[1] = null)), 'Log 2: Its details are missing.'],
  ])('rejects %s', (_name, text, expectedMessage) => {
    expect(getErrorMessage(text)).toContain(expectedMessage);
  });

  it('names the record, its project, the rule and the value', () => {
    expect(getErrorMessage(editRecord('logs', 1, { date: '2027-02-30' }))).toBe(
      'Log 2 (“The Salt Orchard”): The date must be a real day from 1970 to 2199, written like 2027-01-31. ' +
        'The file has “2027-02-30”.',
    );
  });

  it('reports only the first invalid record', () => {
    const text = editFixture((file) => file.logs.slice(2).forEach((log) => (log.delta = 0)));

    expect(getErrorMessage(text)).toMatch(/^Log 3 [^:]*: The word count must be [^:]*$/);
  });

  it('truncates a long value in the message', () => {
    expect(getErrorMessage(editRecord('logs', 0, { note: '📚'.repeat(5_000) }))).toContain(
      `“${'📚'.repeat(40)}…”`,
    );
  });

  it.each([
    [{ id: '../settings' }, 'The id must be'],
    [{ id: BACKUP_V1_DATA.projects[0].id }, 'An earlier entry has the same id.'],
    [{ title: ' ' }, 'The title must be'],
    [{ targetWords: 0 }, 'The target must be a whole number'],
    [{ startingWords: 5_000 }, 'The target must be more than the words already written.'],
    [{ deadline: '2026-10-31' }, 'The deadline must be after the start date.'],
    [{ deadline: '2100-01-01' }, 'up to 30 years'],
    [{ writingWeekdays: [] }, 'The list of writing days must be'],
    [{ writingWeekdays: [8] }, 'The list of writing days must be'],
    [{ timeOff: [{ startDate: '2026-11-01', endDate: '2026-11-30' }] }, 'at least one writing day'],
    [{ status: 'paused' }, 'The status must be one of: active, completed, archived.'],
    [{ createdAt: undefined }, 'The creation time is missing.'],
  ])('rejects a project with %j', (fields, expectedCause) => {
    const message = getErrorMessage(editRecord('projects', 1, fields));

    expect(message).toMatch(/^Project 2\b/);
    expect(message).toContain(expectedCause);
  });

  it.each([
    [{ id: BACKUP_V1_DATA.logs[0].id }, 'An earlier entry has the same id.'],
    [{ projectId: 'unknown' }, "It belongs to a project that isn't in the file."],
    [{ date: '2027-01-03' }, 'It is dated 2027-01-03, before the project starts on 2027-01-04.'],
    [{ date: '2027-02-29' }, 'The date must be a real day'],
    [{ delta: 0 }, 'The word count must be'],
    [{ delta: 1.5 }, 'The file has 1.5.'],
    [{ delta: '500' }, 'The word count must be'],
    [{ delta: -10_000_001 }, 'The word count must be'],
    [{ note: 'a'.repeat(201) }, 'The note must be text of up to 200 characters.'],
  ])('rejects a log with %j', (fields, expectedCause) => {
    const message = getErrorMessage(editRecord('logs', 1, fields));

    expect(message).toMatch(/^Log 2\b/);
    expect(message).toContain(expectedCause);
  });

  it.each([
    ['catchUpPlans', 1, { windowDays: 0 }, 'Catch-up plan 2 (“The Salt Orchard”): The window must be'],
    ['catchUpPlans', 1, { deficit: 0 }, 'Catch-up plan 2 (“The Salt Orchard”): The count of words'],
    ['catchUpPlans', 1, { projectId: 'unknown' }, 'Catch-up plan 2: It belongs to a project'],
    ['catchUpPlans', 0, { active: true }, 'Project 1 (“The Salt Orchard”): It has two catch-up plans'],
    ['catchUpPlans', 0, { endedOn: null }, 'Project 1 (“The Salt Orchard”): It has two catch-up plans'],
    [
      'catchUpPlans',
      0,
      { endedOn: '2027-01-12' },
      'Project 1 (“The Salt Orchard”): It has two catch-up plans',
    ],
    ['snapshotStyles', 0, { accentHex: 'red' }, 'Snapshot style 1 (“Été à Kyōto 夏”): The accent colour'],
    ['snapshotStyles', 0, { projectId: 'unknown' }, 'Snapshot style 1: It belongs to a project'],
    ['logs', 1, { delta: -5_000 }, 'Project 1 (“The Salt Orchard”): The total would be −850'],
  ])('rejects %s[%i] with %j', (table, index, fields, expectedMessage) => {
    expect(getErrorMessage(editRecord(table, index, fields))).toContain(expectedMessage);
  });

  it('rejects two snapshot styles for one project', () => {
    const text = editFixture((file) => file.snapshotStyles.push(file.snapshotStyles[0]));

    expect(getErrorMessage(text)).toMatch(/^Snapshot style 2 .*same id/);
  });

  it('rejects a total above the limit', () => {
    const text = editFixture((file) => {
      file.logs = Array.from({ length: 100 }, (_, index) => ({
        ...file.logs[0],
        id: `${index}`,
        delta: 10_000_000,
      }));
    });

    expect(getErrorMessage(text)).toContain('The total would be 1,000,002,000');
  });

  it.each([
    [{ weekStart: 0 }, 'Settings: The first day of the week must be'],
    [{ dayEndHour: 7 }, 'Settings: The hour that the day ends must be'],
    [{ reminderTime: '24:00' }, 'Settings: The reminder time must be'],
    [{ reminderTime: '19:30:00' }, 'Settings: The reminder time must be'],
    [{ widgetProjectId: 'unknown' }, "Settings: The widget shows a project that isn't in the file."],
  ])('rejects settings with %j', (fields, expectedMessage) => {
    expect(getErrorMessage(editFixture((file) => Object.assign(file.settings, fields)))).toContain(
      expectedMessage,
    );
  });
});
