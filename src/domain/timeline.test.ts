import { buildLog, buildProject } from '../../test/support/builders';
import { getTimeline } from './timeline';

const project = buildProject({ startingWords: 0 });
const logs = [buildLog(project.startDate, 500)];

test('reuses the timeline of the same project and logs', () => {
  expect(getTimeline(project, logs)).toBe(getTimeline(project, logs));
});

test('rebuilds the timeline for an edited project with the same logs', () => {
  getTimeline(project, logs);

  expect(getTimeline({ ...project, startingWords: 100 }, logs).written).toBe(600);
});

test('rebuilds the timeline for other logs of the same project', () => {
  getTimeline(project, logs);

  expect(getTimeline(project, [buildLog(project.startDate, 700)]).written).toBe(700);
});
