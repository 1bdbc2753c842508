import { formatDate } from './date-format';
import type { Project, WordLog } from './entities';
import { MAX_WRITTEN_WORDS } from './limits';
import type { LocalDate } from './local-date';
import { formatNumber } from './number-format';
import { ValidationError } from './validation-error';

export function sumDeltas(logs: readonly Pick<WordLog, 'delta'>[]): number {
  return logs.reduce((sum, log) => sum + log.delta, 0);
}

export function findFirstLogDate(logs: readonly WordLog[]): LocalDate | null {
  let firstDate: LocalDate | null = null;
  for (const { date } of logs) {
    if (firstDate === null || date < firstDate) firstDate = date;
  }
  return firstDate;
}

export function canLogWords(project: Project, today: LocalDate): boolean {
  return project.status !== 'archived' && today >= project.startDate;
}

/** Returns a message for the user if `written` is outside 0..MAX_WRITTEN_WORDS, and null otherwise. */
export function getWrittenRangeError(written: number): string | null {
  if (written >= 0 && written <= MAX_WRITTEN_WORDS) return null;
  const limit = written < 0 ? 'below 0' : `above ${formatNumber(MAX_WRITTEN_WORDS)}`;
  return `The total would be ${formatNumber(written)}, and it can't go ${limit}.`;
}

/** Throws `ValidationError` if the total is out of range or a log is dated before `project.startDate`. */
export function assertLogsFitProject(project: Project, logs: readonly WordLog[]): void {
  const rangeError = getWrittenRangeError(project.startingWords + sumDeltas(logs));
  if (rangeError) throw new ValidationError(rangeError);

  const firstLogDate = findFirstLogDate(logs);
  if (firstLogDate !== null && firstLogDate < project.startDate) {
    throw new ValidationError(
      `A log on ${formatDate(firstLogDate, 'd MMMM yyyy')} would be before the project starts.`,
    );
  }
}
