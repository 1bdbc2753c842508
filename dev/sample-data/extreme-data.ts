import type { ProjectData, StoredData } from '@/domain/entities';
import { MAX_NOTE_LENGTH, MAX_TARGET_WORDS, MAX_TITLE_LENGTH } from '@/domain/limits';
import { addDaysToDate, type LocalDate } from '@/domain/local-date';

import { buildSampleProject, combineProjects } from './builders';

const PROJECT_COUNT = 50;
const LONG_TITLE = 'The Remarkable and Entirely Unabridged Memoirs of a Wandering Mapmaker, Volume I';
const LONG_NOTE = 'Rewrote the whole of the middle section and moved the flood to the second act. '.repeat(3);

/** The longest title and note, the largest target, and seven-digit goals, logs and deficit. */
function buildLargestProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'largest',
    title: LONG_TITLE,
    targetWords: MAX_TARGET_WORDS,
    startDate: addDaysToDate(today, -6),
    dayCount: 10,
    dailyDeltas: [1_888_888, 0, 2_468_000, -1_234_567, 0, 688_888, 1_088_888],
    notesByDayIndex: { 6: LONG_NOTE.slice(0, MAX_NOTE_LENGTH) },
  });
}

/** A title with no position at which a line can break. */
function buildUnbrokenTitleProject(today: LocalDate): ProjectData {
  return buildSampleProject({
    id: 'unbroken-title',
    title: 'W'.repeat(MAX_TITLE_LENGTH),
    targetWords: MAX_TARGET_WORDS,
    startingWords: MAX_TARGET_WORDS - 1,
    startDate: today,
    dayCount: 10_000,
  });
}

function buildNumberedProject(today: LocalDate, projectNumber: number): ProjectData {
  return buildSampleProject({
    id: `story-${projectNumber}`,
    title: `Story ${projectNumber}`,
    targetWords: 1_000 * projectNumber,
    startDate: addDaysToDate(today, -10),
    dayCount: 20 + projectNumber,
    dailyDeltas: [250 * projectNumber],
  });
}

export function buildExtremeData(today: LocalDate): StoredData {
  const boundaryProjects = [buildLargestProject(today), buildUnbrokenTitleProject(today)];
  const numberedProjects = Array.from({ length: PROJECT_COUNT - boundaryProjects.length }, (_, index) =>
    buildNumberedProject(today, index + 1),
  );
  return combineProjects([...boundaryProjects, ...numberedProjects]);
}
