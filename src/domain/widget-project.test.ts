import { buildLog, buildProject } from '../../test/support/builders';
import { selectWidgetProject } from './widget-project';

function buildProjectData(id, createdOn, logs = [], status = 'active') {
  return {
    project: buildProject({ id, status, createdAt: `${createdOn}T08:00:00.000Z` }),
    logs,
    catchUpPlans: [],
  };
}

const selectProjectId = (projects, chosenProjectId = null) =>
  selectWidgetProject(projects, chosenProjectId)?.project.id;

describe('selectWidgetProject', () => {
  const newest = buildProjectData('newest', '2027-01-09');
  const oldest = buildProjectData('oldest', '2027-01-01');
  const logged = buildProjectData('logged', '2027-01-02', [
    buildLog('2027-01-06', 1),
    buildLog('2027-01-04', 1),
  ]);

  it('returns the chosen project', () => {
    expect(selectProjectId([newest, oldest, logged], 'oldest')).toBe('oldest');
  });

  it('prefers a logged project to a newer project without logs', () => {
    expect(selectProjectId([logged, newest])).toBe('logged');
  });

  it('ranks logs by createdAt, so a back-dated log counts as recent', () => {
    const backDatedLog = buildLog('2027-01-04', 1, { createdAt: '2027-01-08T09:00:00.000Z' });

    expect(selectProjectId([buildProjectData('back-dated', '2027-01-01', [backDatedLog]), logged])).toBe(
      'back-dated',
    );
  });

  it('returns the newest project when none has a log', () => {
    expect(selectProjectId([newest, oldest])).toBe('newest');
  });

  it('ignores an archived project, even if it is chosen and was logged last', () => {
    const archived = buildProjectData('archived', '2027-01-09', [buildLog('2027-01-09', 1)], 'archived');

    expect(selectProjectId([oldest, archived], 'archived')).toBe('oldest');
  });

  it('returns null without projects', () => {
    expect(selectWidgetProject([], 'deleted')).toBeNull();
  });
});
