import { createFakeStorage, EMPTY_DATA } from '../../test/fakes/fake-storage';
import { DATABASE_V1_DATA as DATA } from '../../test/fixtures/database-v1';
import { buildCatchUpPlan, buildLog, buildProject } from '../../test/support/builders';
import { createTestSqliteStorage, openTestDatabase } from '../../test/support/sql-js-database';
import { BATCH_ROW_COUNT } from './sql-table';

const [novel, essay] = DATA.projects;
const buildNovelLog = (overrides = {}) => buildLog('2027-01-06', 500, { projectId: novel.id, ...overrides });
const buildPutLogs = (...logs) => ({ type: 'putLogs', projectId: logs[0].projectId, logs });

describe.each([
  ['fake', async () => createFakeStorage()],
  ['SQLite', async () => createTestSqliteStorage(await openTestDatabase())],
])('%s storage', (_name, createStorage) => {
  let storage;

  beforeEach(async () => {
    storage = await createStorage();
    await storage.write([{ type: 'replaceAll', data: DATA }]);
  });

  it('starts with no rows and the default settings', async () => {
    expect(await (await createStorage()).load()).toEqual(EMPTY_DATA);
  });

  it('loads every field of the five tables, in insertion order', async () => {
    expect(await storage.load()).toEqual(DATA);
  });

  it('updates a project without moving it or deleting its rows', async () => {
    const project = { ...novel, title: 'Renamed', timeOff: [] };
    await storage.write([{ type: 'putProject', project }]);
    expect(await storage.load()).toEqual({ ...DATA, projects: [project, essay] });
  });

  it('updates existing logs at their index and appends new logs', async () => {
    const editedLog = { ...DATA.logs[0], delta: 7, note: 'Edited' };
    const newLog = buildNovelLog();
    await storage.write([buildPutLogs(newLog, editedLog)]);
    expect((await storage.load()).logs).toEqual([editedLog, ...DATA.logs.slice(1), newLog]);
  });

  it('updates a plan, a style and the settings by key', async () => {
    const plan = { ...DATA.catchUpPlans[0], active: true, endedOn: null };
    const style = { ...DATA.snapshotStyles[0], caption: null };
    const settings = EMPTY_DATA.settings;
    await storage.write([
      { type: 'putCatchUpPlan', plan },
      { type: 'putSnapshotStyle', style },
      { type: 'putSettings', settings },
    ]);
    expect(await storage.load()).toEqual({
      ...DATA,
      catchUpPlans: [plan, DATA.catchUpPlans[1]],
      snapshotStyles: [style, DATA.snapshotStyles[1]],
      settings,
    });
  });

  it('deletes only the listed logs of the given project', async () => {
    await storage.write([{ type: 'deleteLogs', projectId: novel.id, logIds: ['log-c', 'log-a', 'unknown'] }]);
    expect((await storage.load()).logs).toEqual(DATA.logs.slice(1));
  });

  it("deletes a project's logs, plans, style and widget choice with it", async () => {
    await storage.write([{ type: 'deleteProject', projectId: novel.id }]);
    expect(await storage.load()).toEqual({
      projects: [essay],
      logs: [DATA.logs[1]],
      catchUpPlans: [],
      snapshotStyles: [DATA.snapshotStyles[1]],
      settings: { ...DATA.settings, widgetProjectId: null },
    });
  });

  it('keeps no earlier row after replaceAll', async () => {
    const data = { ...EMPTY_DATA, projects: [essay] };
    await storage.write([{ type: 'replaceAll', data }]);
    expect(await storage.load()).toEqual(data);
  });

  it.each([
    ['a log without a project', buildPutLogs(buildNovelLog({ projectId: 'unknown' }))],
    [
      'a plan without a project',
      { type: 'putCatchUpPlan', plan: buildCatchUpPlan({ projectId: 'unknown' }) },
    ],
    [
      'a style without a project',
      { type: 'putSnapshotStyle', style: { ...DATA.snapshotStyles[0], projectId: 'unknown' } },
    ],
    [
      'an unknown widget project',
      { type: 'putSettings', settings: { ...DATA.settings, widgetProjectId: 'unknown' } },
    ],
    ['a delta of 0', buildPutLogs(buildNovelLog({ delta: 0 }))],
    ['a fractional delta', buildPutLogs(buildNovelLog({ delta: 1.5 }))],
    ['a delta of NaN', buildPutLogs(buildNovelLog({ delta: NaN }))],
    ['a fractional deficit', { type: 'putCatchUpPlan', plan: { ...DATA.catchUpPlans[0], deficit: 0.5 } }],
    ['a target of 0', { type: 'putProject', project: buildProject({ targetWords: 0 }) }],
    ['negative starting words', { type: 'putProject', project: buildProject({ startingWords: -1 }) }],
    [
      'duplicate ids in replaceAll',
      { type: 'replaceAll', data: { ...DATA, logs: [DATA.logs[0], DATA.logs[0]] } },
    ],
  ])('rejects %s and rolls back the whole write', async (_case, change) => {
    const write = storage.write([{ type: 'deleteProject', projectId: essay.id }, change]);
    await expect(write).rejects.toThrow(/constraint failed|cannot store/i);
    expect(await storage.load()).toEqual(DATA);
  });

  it('runs overlapping calls in call order, each in its own transaction', async () => {
    const [firstLog, secondLog] = [buildNovelLog(), buildNovelLog()];
    const results = await Promise.allSettled([
      storage.write([buildPutLogs(firstLog)]),
      storage.write([buildPutLogs(buildNovelLog()), buildPutLogs(buildNovelLog({ delta: 0 }))]),
      storage.write([buildPutLogs(secondLog)]),
      storage.load(),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'fulfilled']);
    expect(results[3].value.logs).toEqual([...DATA.logs, firstLog, secondLog]);
  });

  it.each([
    "'); DROP TABLE projects; --",
    'before\u0000after',
    'high \ud83d low \ude00',
    '👩🏽‍💻 مرحبا \u2028\r\n\t',
    '\ufeffleading BOM',
    '"quoted" \\u0041 \\',
    'null',
    '007',
    '{"a":1}',
  ])('stores the text %j unchanged', async (text) => {
    const data = {
      ...EMPTY_DATA,
      projects: [{ ...novel, title: text }],
      logs: [buildNovelLog({ note: text })],
      snapshotStyles: [{ ...DATA.snapshotStyles[0], caption: text }],
    };
    await storage.write([{ type: 'replaceAll', data }]);
    expect(await storage.load()).toEqual(data);
  });

  it.each([BATCH_ROW_COUNT - DATA.logs.length, 2 * BATCH_ROW_COUNT + 1])(
    'writes, loads and deletes %i logs across batch boundaries',
    async (logCount) => {
      const logs = Array.from({ length: logCount }, () => buildNovelLog());
      await storage.write([buildPutLogs(...logs)]);
      expect((await storage.load()).logs).toEqual([...DATA.logs, ...logs]);

      await storage.write([{ type: 'deleteLogs', projectId: novel.id, logIds: logs.map(({ id }) => id) }]);
      expect(await storage.load()).toEqual(DATA);
    },
  );
});
