import type { CatchUpPlan, Project, WordLog } from '@/domain/entities';

let logCount = 0;

/** Builds a project of 50,000 words over the 50 days from 2027-01-04, with every day a writing day. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    title: 'The Salt Orchard',
    targetWords: 50_000,
    startingWords: 0,
    startDate: '2027-01-04',
    deadline: '2027-02-22',
    writingWeekdays: [1, 2, 3, 4, 5, 6, 7],
    timeOff: [],
    status: 'active',
    createdAt: '2027-01-04T08:00:00.000Z',
    updatedAt: '2027-01-04T08:00:00.000Z',
    ...overrides,
  };
}

export function buildLog(date: string, delta: number, overrides: Partial<WordLog> = {}): WordLog {
  logCount += 1;
  return {
    id: `log-${logCount}`,
    projectId: 'project-1',
    date,
    delta,
    note: null,
    createdAt: `${date}T12:00:00.000Z`,
    ...overrides,
  };
}

export function buildCatchUpPlan(overrides: Partial<CatchUpPlan> = {}): CatchUpPlan {
  return {
    id: 'plan-1',
    projectId: 'project-1',
    createdOn: '2027-01-11',
    deficit: 7_000,
    windowDays: 7,
    active: true,
    endedOn: null,
    ...overrides,
  };
}
