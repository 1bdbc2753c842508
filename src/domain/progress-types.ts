import type { ProjectData } from './entities';
import type { LocalDate } from './local-date';

export interface ProgressInput extends ProjectData {
  today: LocalDate;
}

export type Phase =
  'completed' | 'deadlinePassed' | 'notStarted' | 'noWritingDaysLeft' | 'dayOff' | 'writingDay';

export interface DatedGoal {
  date: LocalDate;
  goal: number;
}

/** The state of the catch-up plan that can apply today. */
export interface CatchUpStatus {
  planId: string;
  /** `expired`: the window is over and a deficit remains. */
  state: 'active' | 'cleared' | 'expired';
  /** Null for a spread plan. */
  windowDays: number | null;
  /** The 1-based window day of today or, on a day off, of the next writing day. Null outside a window. */
  windowDayNumber: number | null;
  /** The words by which `written` is short of tomorrow's planned total; 0 once cleared. */
  wordsToGo: number;
  /** The date on which the plan was cleared or its window ends; the deadline for an active spread plan. */
  endDate: LocalDate;
}

export interface Progress {
  phase: Phase;
  written: number;
  remaining: number;
  todayLogged: number;
  todayGoal: number | null;
  /** The words still needed for today's goal; 0 when `todayGoal` is null. */
  wordsToGo: number;
  isGoalMet: boolean;
  /** `todayLogged / todayGoal`, clamped to 0..1. */
  todayProgress: number;
  /** The first writing day after today, and its goal if nothing more is logged. Null if none or completed. */
  nextWritingDay: DatedGoal | null;
  totalWritingDays: number;
  writingDaysLeft: number;
  plannedByToday: number;
  /** Positive when behind the plan, negative when ahead. */
  deficit: number;
  canCatchUp: boolean;
  catchUp: CatchUpStatus | null;
  currentStreakDays: number;
  longestStreakDays: number;
  bestDayWords: number | null;
}
