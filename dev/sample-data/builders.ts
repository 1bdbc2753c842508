import {
  DEFAULT_SETTINGS,
  type Project,
  type ProjectData,
  type StoredData,
  type WordLog,
} from '@/domain/entities';
import { addDaysToDate, ISO_WEEKDAYS, type LocalDate } from '@/domain/local-date';

export interface SampleProjectOptions extends Partial<Project> {
  id: string;
  title: string;
  targetWords: number;
  startDate: LocalDate;
  /** The number of days from `startDate` through the deadline. */
  dayCount: number;
  /** The delta of each day from `startDate` on; 0 is a day without a log. */
  dailyDeltas?: readonly number[];
  notesByDayIndex?: Readonly<Record<number, string>>;
}

export function buildSampleLog(
  projectId: string,
  logIndex: number,
  values: Pick<WordLog, 'date' | 'delta' | 'note'>,
): WordLog {
  return {
    id: `${projectId}-log-${logIndex}`,
    projectId,
    createdAt: `${values.date}T08:00:00.000Z`,
    ...values,
  };
}

export function buildSampleProject({
  dayCount,
  dailyDeltas = [],
  notesByDayIndex = {},
  ...values
}: SampleProjectOptions): ProjectData {
  const { id, startDate } = values;
  const createdAt = `${startDate}T07:00:00.000Z`;
  const project: Project = {
    startingWords: 0,
    deadline: addDaysToDate(startDate, dayCount - 1),
    writingWeekdays: ISO_WEEKDAYS,
    timeOff: [],
    status: 'active',
    createdAt,
    updatedAt: createdAt,
    ...values,
  };
  const logs = dailyDeltas
    .map((delta, dayIndex) =>
      buildSampleLog(id, dayIndex, {
        date: addDaysToDate(startDate, dayIndex),
        delta,
        note: notesByDayIndex[dayIndex] ?? null,
      }),
    )
    .filter(({ delta }) => delta !== 0);
  return { project, logs, catchUpPlans: [] };
}

export function combineProjects(projects: readonly ProjectData[]): StoredData {
  return {
    projects: projects.map(({ project }) => project),
    logs: projects.flatMap(({ logs }) => logs),
    catchUpPlans: projects.flatMap(({ catchUpPlans }) => catchUpPlans),
    snapshotStyles: [],
    settings: DEFAULT_SETTINGS,
  };
}
