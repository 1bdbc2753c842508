import { buildProject } from '../../../test/support/builders';
import { buildDailyLogs, buildInput } from '../../../test/support/progress-inputs';
import { buildDailyHistory } from '../history';
import { buildCumulativePaths } from './line-paths';

function buildPaths(overrides) {
  const days = buildDailyHistory(buildInput(overrides));
  return buildCumulativePaths(days, {
    width: 400,
    height: 100,
    dayCount: days.length,
    minValue: 0,
    maxValue: 50_000,
  });
}

test('the written line ends today and the planned line at the deadline', () => {
  const project = buildProject({ deadline: '2027-01-07' });
  const logs = buildDailyLogs('2027-01-04', [10_000, 5_000]);
  expect(buildPaths({ project, logs, today: '2027-01-05' })).toEqual({
    writtenLine: 'M50 80L150 70',
    writtenArea: 'M50 80L150 70V100H50Z',
    plannedLine: 'M50 75L150 50L250 25L350 0',
    lastWrittenPoint: { x: 150, y: 70 },
  });
});

test('a project that has not started has no written line', () => {
  expect(buildPaths({ today: '2027-01-01' })).toMatchObject({
    writtenLine: '',
    writtenArea: '',
    lastWrittenPoint: null,
  });
});

test('30 years take at most 181 points and still end on the target', () => {
  const { plannedLine } = buildPaths({ project: buildProject({ deadline: '2057-01-01' }) });
  expect(plannedLine.split('L').length).toBeLessThanOrEqual(181);
  expect(plannedLine).toMatch(/L399\.98 0$/);
});
