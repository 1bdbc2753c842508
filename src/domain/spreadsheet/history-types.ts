import type { LocalDate } from '../local-date';

export const MAX_HISTORY_ROWS = 100_000;

/** `delta`: each count is the words added. `total`: each count is a running total. */
export type CountMode = 'delta' | 'total';
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** An option that is set overrides detection. Column indexes are 0-based. */
export interface HistoryCsvOptions {
  countMode?: CountMode;
  dateOrder?: DateOrder;
  projectTitle?: string;
  dateColumnIndex?: number;
  countColumnIndex?: number;
  noteColumnIndex?: number;
  /** Rows dated before `earliestDate` or after `today` are reported as invalid. */
  earliestDate?: LocalDate;
  today?: LocalDate;
}

export interface HistoryRow {
  date: LocalDate;
  /** Never 0. */
  delta: number;
  note: string | null;
}

export interface InvalidRow {
  /** The 1-based line of the text on which the row starts. */
  lineNumber: number;
  message: string;
}

export interface ParsedHistory {
  status: 'parsed';
  /** In date order. In `total` mode, the first delta is the first total. */
  rows: HistoryRow[];
  invalidRows: InvalidRow[];
  countMode: CountMode;
  /** False if the header declares daily counts. Any other header may be misunderstood. */
  canSwitchCountMode: boolean;
  /** The rows that were skipped because they measure something other than words. */
  otherMeasureCount: number;
  truncatedNoteCount: number;
}

interface HistoryChoice {
  label: string;
  detail: string;
  /** The options to add to the next call. */
  answer: HistoryCsvOptions;
}

export interface AmbiguousHistory {
  status: 'ambiguous';
  /** The option that `choices` set. */
  missingOption: 'dateColumnIndex' | 'countColumnIndex' | 'projectTitle' | 'dateOrder' | 'countMode';
  /** The question for the user. */
  message: string;
  choices: HistoryChoice[];
}

interface InvalidHistory {
  status: 'invalid';
  message: string;
}

export type HistoryCsvResult = ParsedHistory | AmbiguousHistory | InvalidHistory;
