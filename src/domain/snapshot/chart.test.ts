import { buildLog, buildProject } from '../../../test/support/builders';
import { buildCardChart, buildCardChartPaths } from './chart';

function buildChart(logs, projectOverrides = {}) {
  return buildCardChart({
    project: buildProject(projectOverrides),
    logs,
    catchUpPlans: [],
    today: '2027-01-20',
  });
}

test('the line runs from the starting total to the last day with a log', () => {
  const chart = buildChart([buildLog('2027-01-04', 900), buildLog('2027-01-06', -400)], {
    startingWords: 100,
  });
  expect(chart.days.map((day) => day.writtenWords)).toEqual([100, 1_000, 1_000, 600]);
  expect(chart).toMatchObject({ showsPlan: false, maxWords: 1_000, startLabel: '4 Jan', endLabel: '6 Jan' });
});

test('one logged day draws a line across the whole plot', () => {
  const { writtenLine, offsetX } = buildCardChartPaths(buildChart([buildLog('2027-01-04', 900)]), 400, 100);
  expect([writtenLine, offsetX]).toEqual(['M200 100L600 0', -200]);
});

test('without logs the chart shows the plan up to the deadline', () => {
  const chart = buildChart([]);
  expect(chart).toMatchObject({ showsPlan: true, maxWords: 50_000, endLabel: '22 Feb' });
  expect(buildCardChartPaths(chart, 500, 100).lastWrittenPoint).toEqual({ x: 5, y: 100 });
});

test('logs that sum to 0 produce finite coordinates', () => {
  const chart = buildChart([buildLog('2027-01-04', 900), buildLog('2027-01-04', -900)]);
  expect(buildCardChartPaths(chart, 400, 100).writtenLine).not.toMatch(/NaN|Infinity/);
});
