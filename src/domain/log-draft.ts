import { formatLongDate } from './date-format';
import type { ProjectData, WordLog } from './entities';
import { countCharacters, MAX_DELTA_WORDS, MAX_NOTE_LENGTH } from './limits';
import type { LocalDate } from './local-date';
import { formatNumber } from './number-format';
import { parseInteger } from './number-parsing';
import { getWrittenRangeError } from './project-invariants';

export type LogMode = 'delta' | 'total';

/** The input of the Log sheet. */
export interface LogDraft {
  /** The stored log that the draft replaces, or null for a new log. */
  editedLog: WordLog | null;
  mode: LogMode;
  amountText: string;
  /** Negates the amount in `delta` mode. */
  isCut: boolean;
  /** Null is today, resolved when the log is saved. */
  date: LocalDate | null;
  note: string;
}

export interface ValidLogDraft extends Pick<WordLog, 'date' | 'delta' | 'note'> {
  status: 'valid';
  resultingTotal: number;
  /** Whether logs after `date` are added on top of an entered total. */
  hasLaterLogs: boolean;
}

export interface InvalidLogDraft {
  status: 'invalid';
  field: 'amount' | 'date' | 'note';
  message: string;
  /** Whether further digits could make the amount valid, so that the message should wait for a save attempt. */
  isIncomplete: boolean;
}

export function createLogDraft(
  editedLog: WordLog | null,
  preferredMode: LogMode,
  initialDate: LocalDate | null,
): LogDraft {
  return {
    editedLog,
    mode: editedLog ? 'delta' : preferredMode,
    amountText: editedLog ? String(Math.abs(editedLog.delta)) : '',
    isCut: editedLog !== null && editedLog.delta < 0,
    date: editedLog?.date ?? initialDate,
    note: editedLog?.note ?? '',
  };
}

function rejectDraft(
  field: InvalidLogDraft['field'],
  message: string,
  isIncomplete = false,
): InvalidLogDraft {
  return { status: 'invalid', field, message, isIncomplete };
}

/** Sums the logs other than the edited one: all of them, and those dated through `date`. */
function sumOtherLogs(
  { project, logs }: ProjectData,
  editedLogId: string | undefined,
  date: LocalDate,
): { total: number; totalThroughDate: number; hasLogsAfterDate: boolean } {
  let total = project.startingWords;
  let totalThroughDate = project.startingWords;
  let hasLogsAfterDate = false;
  for (const log of logs) {
    if (log.id === editedLogId) continue;
    total += log.delta;
    if (log.date <= date) totalThroughDate += log.delta;
    else hasLogsAfterDate = true;
  }
  return { total, totalThroughDate, hasLogsAfterDate };
}

/** Converts `draft` to the log that saving it would store, or to the reason that it cannot be saved. */
export function resolveLogDraft(
  draft: LogDraft,
  data: ProjectData,
  today: LocalDate,
): ValidLogDraft | InvalidLogDraft {
  const { editedLog, mode, amountText } = draft;
  const date = draft.date ?? today;
  const note = draft.note.trim();

  // A stored log can be dated after today once the clock has moved back; it stays editable.
  if (date > today && date !== editedLog?.date) return rejectDraft('date', 'Choose today or an earlier day.');
  if (date < data.project.startDate) {
    return rejectDraft('date', `This project starts on ${formatLongDate(data.project.startDate, today)}.`);
  }
  if (countCharacters(note) > MAX_NOTE_LENGTH)
    return rejectDraft('note', `Keep the note to ${MAX_NOTE_LENGTH} characters.`);

  const amount = parseInteger(amountText);
  if (amount === null) {
    return rejectDraft(
      'amount',
      'Enter a whole number of words, like 850.',
      /^[-+]?[\d,.\s]*$/.test(amountText),
    );
  }

  const { total, totalThroughDate, hasLogsAfterDate } = sumOtherLogs(data, editedLog?.id, date);
  const isEarlierTotal = mode === 'total' && date !== today;
  const signedAmount = draft.isCut ? -Math.abs(amount) : amount;
  const delta = mode === 'delta' ? signedAmount : amount - (isEarlierTotal ? totalThroughDate : total);

  const rangeError =
    (mode === 'total' ? getWrittenRangeError(amount) : null) ?? getWrittenRangeError(total + delta);
  if (Math.abs(delta) > MAX_DELTA_WORDS) {
    return rejectDraft('amount', `One log can hold up to ${formatNumber(MAX_DELTA_WORDS)} words.`);
  }
  if (rangeError) return rejectDraft('amount', rangeError);
  if (delta === 0) return rejectDraft('amount', `Your total is unchanged at ${formatNumber(total)}.`);

  return {
    status: 'valid',
    date,
    delta,
    note: note || null,
    resultingTotal: total + delta,
    hasLaterLogs: isEarlierTotal && hasLogsAfterDate,
  };
}
