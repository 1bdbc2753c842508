import type { StoredData } from '@/domain/entities';
import { addDaysToDate, type LocalDate } from '@/domain/local-date';

import { buildSampleLog, buildSampleProject, combineProjects } from './builders';

const PROJECT_ID = 'long-history';
const DAYS_AFTER_TODAY = 30;
const MAX_MEAN_DELTA = 500;
const MAX_TOTAL_WORDS = 8_000_000;
const CUT_PROBABILITY = 0.03;
const NOTE_PROBABILITY = 0.1;

interface LongHistoryOptions {
  today: LocalDate;
  logCount: number;
  yearCount: number;
  /** A positive integer. The same options always give the same data. */
  seed?: number;
}

/** Returns a Park-Miller generator of numbers in (0, 1). */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Builds one unfinished project that spans `yearCount` years and ends 30 days after `today`. */
export function buildLongHistory({
  today,
  logCount,
  yearCount,
  seed = 2027,
}: LongHistoryOptions): StoredData {
  const getRandom = createRandomGenerator(seed);
  const dayCount = yearCount * 365;
  const elapsedDayCount = dayCount - DAYS_AFTER_TODAY;
  const startDate = addDaysToDate(today, 1 - elapsedDayCount);
  const meanDelta = Math.min(MAX_MEAN_DELTA, MAX_TOTAL_WORDS / logCount);

  const dayIndexes = Array.from({ length: logCount }, () => Math.floor(getRandom() * elapsedDayCount));
  const logs = dayIndexes
    .sort((first, second) => first - second)
    .map((dayIndex, logIndex) => {
      const wordCount = Math.ceil(getRandom() * 2 * meanDelta);
      return buildSampleLog(PROJECT_ID, logIndex, {
        date: addDaysToDate(startDate, dayIndex),
        delta: getRandom() < CUT_PROBABILITY ? -wordCount : wordCount,
        note: getRandom() < NOTE_PROBABILITY ? `Scene ${logIndex + 1}` : null,
      });
    });

  const startingWords = 5_000;
  const projectData = buildSampleProject({
    id: PROJECT_ID,
    title: 'The Long Chronicle',
    targetWords: startingWords + Math.round(logCount * meanDelta * 1.1),
    startingWords,
    startDate,
    dayCount,
  });
  return combineProjects([{ ...projectData, logs }]);
}
