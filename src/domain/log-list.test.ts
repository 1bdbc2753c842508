import { buildLog } from '../../test/support/builders';
import { buildLogRows, describeLogRow, insertMonthHeadings } from './log-list';

const listTotals = (rows) => rows.map(({ log, runningTotal }) => [log.delta, runningTotal]);

test('rows are newest first by date, then by creation time, with totals from the starting words', () => {
  const logs = [
    buildLog('2027-01-05', -50, { createdAt: '2027-01-05T20:00:00.000Z' }),
    buildLog('2027-01-04', 300, { createdAt: '2027-01-09T08:00:00.000Z' }),
    buildLog('2027-01-05', 450, { createdAt: '2027-01-05T08:00:00.000Z' }),
  ];
  expect(listTotals(buildLogRows(logs, 20_000))).toEqual([
    [-50, 20_700],
    [450, 20_750],
    [300, 20_300],
  ]);
});

test('of two logs created together, as by an import, the later stored one is newer', () => {
  const logs = [buildLog('2027-01-04', 1), buildLog('2027-01-04', 2)];
  expect(listTotals(buildLogRows(logs, 0))).toEqual([
    [2, 3],
    [1, 1],
  ]);
});

test('each month of each year has a heading with its net words', () => {
  const logs = [buildLog('2027-01-04', 300), buildLog('2027-01-31', -100), buildLog('2028-01-01', 50)];
  expect(insertMonthHeadings(buildLogRows(logs, 0))).toMatchObject([
    { type: 'heading', netWords: 50 },
    { type: 'row' },
    { type: 'heading', netWords: 200 },
    { type: 'row' },
    { type: 'row' },
  ]);
});

test("a row's label has the date, the change, the total and the note", () => {
  const [row] = buildLogRows([buildLog('2027-01-04', -1, { note: 'A comma' })], 1_500);
  expect(describeLogRow(row)).toBe('Monday 4 January 2027, 1 word cut, total 1,499, A comma');
});
