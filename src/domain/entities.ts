import type { IsoWeekday, LocalDate } from './local-date';

/** An ISO 8601 instant in UTC. String order is time order. */
export type Timestamp = string;

/** Both dates are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const PROJECT_STATUSES = ['active', 'completed', 'archived'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Project {
  id: string;
  title: string;
  targetWords: number;
  startingWords: number;
  startDate: LocalDate;
  deadline: LocalDate;
  writingWeekdays: readonly IsoWeekday[];
  /** Ranges may overlap and may extend past the project's span. */
  timeOff: readonly DateRange[];
  status: ProjectStatus;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface WordLog {
  id: string;
  projectId: string;
  date: LocalDate;
  /** Negative for a cut; never 0. */
  delta: number;
  note: string | null;
  createdAt: Timestamp;
}

export interface CatchUpPlan {
  id: string;
  projectId: string;
  createdOn: LocalDate;
  deficit: number;
  /** Null spreads the deficit over all remaining writing days. */
  windowDays: number | null;
  /** Mirrors the state derived from the logs; calculations never read it. */
  active: boolean;
  /** The first date on which the plan no longer applies, set by a newer plan or a schedule edit. */
  endedOn: LocalDate | null;
}

export const SNAPSHOT_FORMATS = ['square', 'story'] as const;
export type SnapshotFormat = (typeof SNAPSHOT_FORMATS)[number];

export const SNAPSHOT_THEME_IDS = ['ink', 'paper', 'midnight', 'forest', 'ember', 'blossom'] as const;
export type SnapshotThemeId = (typeof SNAPSHOT_THEME_IDS)[number];

export const SNAPSHOT_FIELDS = [
  'title',
  'percent',
  'words',
  'daysLeft',
  'streak',
  'bestDay',
  'chart',
] as const;
export type SnapshotField = (typeof SNAPSHOT_FIELDS)[number];

export interface SnapshotStyle {
  projectId: string;
  format: SnapshotFormat;
  themeId: SnapshotThemeId;
  /** `#RRGGBB`. */
  accentHex: string;
  showFields: readonly SnapshotField[];
  caption: string | null;
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  weekStart: IsoWeekday;
  defaultCatchUpDays: number;
  widgetProjectId: string | null;
  appearance: Appearance;
  dayEndHour: number;
  /** `HH:mm`, or null when the reminder is off. */
  reminderTime: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  weekStart: 1,
  defaultCatchUpDays: 7,
  widgetProjectId: null,
  appearance: 'system',
  dayEndHour: 0,
  reminderTime: null,
};

/** A project with the rows that determine its progress. Both arrays may be in any order. */
export interface ProjectData {
  project: Project;
  logs: readonly WordLog[];
  catchUpPlans: readonly CatchUpPlan[];
}

/** The contents of the five tables. */
export interface StoredData {
  projects: readonly Project[];
  logs: readonly WordLog[];
  catchUpPlans: readonly CatchUpPlan[];
  snapshotStyles: readonly SnapshotStyle[];
  settings: Settings;
}
