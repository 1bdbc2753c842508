import { calculateProgress } from '@/domain/progress';
import { findScheduleIssues, projectFieldsSchema } from '@/domain/project-schema';
import { assertLogsFitProject } from '@/domain/project-invariants';

import { buildDemoData } from './demo-data';
import { buildExtremeData } from './extreme-data';
import { buildLongHistory } from './long-history';

const TODAY = '2027-01-14';

const getLogs = (data, project) => data.logs.filter(({ projectId }) => projectId === project.id);

test.each([
  ['demo data', buildDemoData(TODAY)],
  ['extreme data', buildExtremeData(TODAY)],
  ['a 30-year history', buildLongHistory({ today: TODAY, logCount: 100_000, yearCount: 30 })],
])('every project of %s passes validation', (_, data) => {
  for (const project of data.projects) {
    expect(findScheduleIssues(projectFieldsSchema.parse(project))).toEqual([]);
    expect(() => assertLogsFitProject(project, getLogs(data, project))).not.toThrow();
  }
});

test.each([TODAY, '2028-02-29', '2031-12-28'])(
  'demo projects are behind, ahead and on a day off on %s',
  (today) => {
    const data = buildDemoData(today);

    const progressValues = data.projects.map((project) =>
      calculateProgress({ project, logs: getLogs(data, project), catchUpPlans: [], today }),
    );

    expect(progressValues.slice(0, 4)).toMatchObject([
      { phase: 'writingDay', deficit: 1_750 },
      { phase: 'writingDay', deficit: -980 },
      { phase: 'dayOff', deficit: 0 },
      { phase: 'completed' },
    ]);
  },
);

test('a long history depends only on its options', () => {
  const options = { today: TODAY, logCount: 500, yearCount: 1 };

  expect(buildLongHistory(options)).toEqual(buildLongHistory(options));
  expect(buildLongHistory({ ...options, seed: 7 })).not.toEqual(buildLongHistory(options));
});
