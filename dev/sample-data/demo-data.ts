import type { ProjectData, StoredData } from '@/domain/entities';
import { addDaysToDate, getIsoWeekday, ISO_WEEKDAYS, type LocalDate } from '@/domain/local-date';

import { buildSampleProject, combineProjects } from './builders';

/** Behind by 1,750 words, with three missed days, a cut and a 10-day streak. */
function buildBehindProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'salt-orchard',
    title: 'The Salt Orchard',
    targetWords: 80_000,
    startDate: addDaysToDate(today, -34),
    dayCount: 80,
    dailyDeltas: [
      1_180, 1_020, 1_040, 960, 1_105, 1_020, 880, 1_010, 1_260, 2_140, 1_075, 990, 1_150, 0, 0, 720, 1_230,
      1_085, 1_010, -420, 1_140, 940, 1_060, 1_200, 0, 860, 1_120, 1_045, 1_290, 780, 1_015, 905, 1_100, 700,
      640,
    ],
    notesByDayIndex: {
      0: 'Opening scene',
      9: 'The storm chapter, in one sitting',
      19: 'Cut the second ferry scene',
      28: 'Chapter 11 done',
      32: 'On the train',
      34: 'Morning session',
    },
  });
}

/** Ahead by 980 words, with today's goal met. */
function buildAheadProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'winter-essays',
    title: 'Winter Essays',
    targetWords: 15_000,
    startDate: addDaysToDate(today, -21),
    dayCount: 30,
    dailyDeltas: [
      520, 610, 480, 700, 0, 540, 655, 500, 430, 720, 515, 590, 0, 680, 505, 560, 615, 470, 640, 580, 560,
      610,
    ],
    notesByDayIndex: { 9: 'Finished "On Frost"' },
  });
}

/** On track, with today's weekday off. */
function buildDayOffProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'coast-letters',
    title: 'Letters from the Coast',
    targetWords: 42_000,
    startDate: addDaysToDate(today, -7),
    dayCount: 49,
    writingWeekdays: ISO_WEEKDAYS.filter((weekday) => weekday !== getIsoWeekday(today)),
    dailyDeltas: [0, 1_100, 950, 1_020, 880, 1_050, 1_000],
  });
}

function buildFinishedProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'night-ferry',
    title: 'The Night Ferry',
    targetWords: 7_500,
    startDate: addDaysToDate(today, -60),
    dayCount: 10,
    status: 'completed',
    dailyDeltas: [820, 760, 1_040, 0, 910, 1_230, 870, 990, 1_195],
    notesByDayIndex: { 8: 'The end' },
  });
}

function buildArchivedProjects(today: LocalDate): ProjectData[] {
  return [
    buildSampleProject({
      id: 'glass-almanac',
      title: 'The Glass Almanac',
      targetWords: 50_000,
      startDate: addDaysToDate(today, -430),
      dayCount: 30,
      status: 'archived',
      dailyDeltas: [1_700, 1_820, 1_540, 0, 2_010, 1_260, 0, 0, 940, 1_130],
    }),
    buildSampleProject({
      id: 'field-notes',
      title: 'Field Notes',
      targetWords: 12_000,
      startingWords: 9_000,
      startDate: addDaysToDate(today, -200),
      dayCount: 7,
      status: 'archived',
      dailyDeltas: [640, 710, 0, 880, 905],
    }),
  ];
}

export function buildDemoData(today: LocalDate): StoredData {
  return combineProjects([
    buildBehindProject(today),
    buildAheadProject(today),
    buildDayOffProject(today),
    buildFinishedProject(today),
    ...buildArchivedProjects(today),
  ]);
}
