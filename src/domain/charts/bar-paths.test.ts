import { buildLog, buildProject } from '../../../test/support/builders';
import { buildTestModel } from '../../../test/support/chart-models';
import { buildDailyLogs } from '../../../test/support/progress-inputs';
import { buildBarPaths } from './bar-paths';

/** Columns are 100 wide, 0 words is at y = 200, and 1,000 words are 100 high. */
const FRAME = { width: 700, height: 300, dayCount: 7, minValue: -1_000, maxValue: 2_000 };

const buildWeekPaths = (overrides) =>
  buildBarPaths(buildTestModel({ today: '2027-01-06', ...overrides }, { kind: 'week' }).buckets, FRAME);

test('a day that meets its goal rises from the zero line', () => {
  const { metBars } = buildWeekPaths({ logs: [buildLog('2027-01-04', 1_000)] });
  expect(metBars).toBe('M38 200v-96q0 -4 4 -4h16q4 0 4 4V200Z');
});

test('a cut goes below the zero line', () => {
  const { cutBars } = buildWeekPaths({ logs: buildDailyLogs('2027-01-04', [1_000, -500]) });
  expect(cutBars).toBe('M138 200v46q0 4 4 4h16q4 0 4 -4V200Z');
});

test('logs that sum to 0 leave a minimal bar, and a day without logs leaves none', () => {
  const paths = buildWeekPaths({ logs: [buildLog('2027-01-04', 1_000), buildLog('2027-01-04', -1_000)] });
  expect(paths).toMatchObject({ metBars: '', cutBars: '' });
  expect(paths.belowGoalBars.match(/M[\d.]+/g)).toEqual(['M38']);
});

test('a day off has a band and a gap in the goal line', () => {
  const project = buildProject({ timeOff: [{ startDate: '2027-01-06', endDate: '2027-01-06' }] });
  const { dayOffBands, goalLine } = buildWeekPaths({ project });
  expect(dayOffBands).toBe('M200 0H300V300H200Z');
  expect(goalLine).toMatch(/^M0 [^M]+H200M300 [^M]+H700$/);
});
