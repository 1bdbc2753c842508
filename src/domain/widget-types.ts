import type { Timestamp } from './entities';
import type { LocalDate } from './local-date';
import type { Tone } from './progress-text';

/** The native widgets reject any other version. Increment it when a field that they read changes. */
export const WIDGET_STATE_VERSION = 1;

export const WIDGET_STATE_FILE_NAME = 'widget-state.json';
export const WIDGET_APP_GROUP = 'group.app.inkpace';

/** The display text of one date. Each `Detail` directly follows its `Emphasis`, which is displayed in bold. */
export interface WidgetEntryText {
  /** The small widget's line: "0" and " of 1,163 today". */
  summaryEmphasis: string;
  summaryDetail: string;
  /** The medium widget's heading and line: "Today's goal", then "0" and " of 1,163". */
  goalHeading: string;
  goalTone: Tone;
  goalEmphasis: string;
  goalDetail: string;
  paceText: string;
  paceTone: Tone;
  accessibilityLabel: string;
}

/** The progress on `date` if nothing more is logged. */
export interface WidgetTimelineEntry extends WidgetEntryText {
  date: LocalDate;
  plannedByToday: number;
  /** 0 when the date has no goal. */
  todayGoal: number;
  todayLogged: number;
  /** `plannedByToday / target`, in 0..1. */
  plannedFraction: number;
  canLog: boolean;
}

/** The contents of the state file. The Swift and Kotlin decoders read a subset of these fields. */
export interface WidgetState {
  version: number;
  projectId: string;
  title: string;
  written: number;
  target: number;
  plannedByToday: number;
  /** 0 when today has no goal. */
  todayGoal: number;
  todayLogged: number;
  updatedAt: Timestamp;
  dayEndHour: number;
  /** `written / target`, clamped to 0..1. */
  writtenFraction: number;
  percentText: string;
  wordsText: string;
  projectUrl: string;
  logUrl: string;
  /** One entry for each consecutive date, in ascending order. Never empty. */
  timelineEntries: WidgetTimelineEntry[];
  /** Whether the last entry also holds for every later date. */
  isLastEntryFinal: boolean;
}
