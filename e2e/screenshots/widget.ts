import type { StoredData } from '@/domain/entities';
import { addDaysToDate, type LocalDate } from '@/domain/local-date';

import { buildSampleProject, combineProjects } from '../../dev/sample-data/builders';
import { buildDemoData } from '../../dev/sample-data/demo-data';
import { buildExtremeData } from '../../dev/sample-data/extreme-data';
import type { Scenario } from '../support/scenarios';

type DataBuilder = (today: LocalDate) => StoredData;

const path = '/settings/widget';

function setWidgetProject(buildData: DataBuilder, widgetProjectId: string): DataBuilder {
  return (today) => {
    const data = buildData(today);
    return { ...data, settings: { ...data.settings, widgetProjectId } };
  };
}

/** Builds a 30-day project that starts `startDayOffset` days from today. */
function createProjectBuilder(startDayOffset: number, dailyDeltas: number[]): DataBuilder {
  return (today) =>
    combineProjects([
      buildSampleProject({
        id: 'north-river',
        title: 'North of the River',
        targetWords: 50_000,
        startDate: addDaysToDate(today, startDayOffset),
        dayCount: 30,
        dailyDeltas,
      }),
    ]);
}

export const scenarios: Scenario[] = [
  { name: 'empty', path },
  { name: 'behind', path, data: setWidgetProject(buildDemoData, 'salt-orchard') },
  { name: 'goal-met', path, data: setWidgetProject(buildDemoData, 'winter-essays') },
  { name: 'day-off', path, data: setWidgetProject(buildDemoData, 'coast-letters') },
  { name: 'completed', path, data: setWidgetProject(buildDemoData, 'night-ferry') },
  { name: 'not-started', path, data: createProjectBuilder(6, []) },
  { name: 'deadline-passed', path, data: createProjectBuilder(-40, [38_000]) },
  { name: 'largest', path, data: setWidgetProject(buildExtremeData, 'largest') },
  {
    name: 'project-sheet',
    path,
    data: buildExtremeData,
    steps: (page) => page.getByRole('button', { name: /^Project/ }).click(),
  },
];
