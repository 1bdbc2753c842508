import type { Project, ProjectData } from './entities';
import { addDaysToDate, listDatesInRange, type LocalDate } from './local-date';
import { formatCount, formatNumber } from './number-format';
import { createProgressCalculator } from './progress';
import type { Progress } from './progress-types';
import { parseReminderTime } from './reminder-time';
import { getProjectPath } from './route-paths';
import { resolveToday, type LocalDateTime } from './today';

export const REMINDER_DAY_COUNT = 14;

const MAX_LISTED_PROJECTS = 3;

export interface ScheduledReminder {
  /** The wall-clock date and time of delivery. */
  date: LocalDate;
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

interface ReminderInput {
  projects: readonly ProjectData[];
  now: LocalDateTime;
  dayEndHour: number;
  /** `HH:mm`. */
  reminderTime: string;
}

interface DueProject {
  project: Project;
  progress: Progress;
}

function describeGoal({ project, progress: { todayGoal, wordsToGo } }: DueProject): string {
  // `todayGoal` is 0 on the day that a cut reopens a finished project.
  const goal = todayGoal || wordsToGo;
  const goalText = `${formatCount(goal, 'word')} today for ${project.title}`;
  return wordsToGo === goal ? goalText : `${goalText} · ${formatNumber(wordsToGo)} to go`;
}

function describeGoals(dueProjects: readonly DueProject[]): string {
  const lines = dueProjects.slice(0, MAX_LISTED_PROJECTS).map(describeGoal);
  const unlistedCount = dueProjects.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatCount(unlistedCount, 'more project')}`);
  return lines.join('\n');
}

/**
 * Returns a reminder for each of the next `REMINDER_DAY_COUNT` occurrences of `reminderTime` at which a goal is unmet.
 * The goals assume that nothing more is logged, which holds until the next change rebuilds the list.
 */
export function buildReminders({
  projects,
  now,
  dayEndHour,
  reminderTime,
}: ReminderInput): ScheduledReminder[] {
  const { hour, minute } = parseReminderTime(reminderTime);
  const hasPassedToday = hour * 60 + minute <= now.hour * 60 + now.minute;
  const firstDate = addDaysToDate(now.date, Number(hasPassedToday));
  const calculators = projects
    .filter(({ project }) => project.status === 'active')
    .map((data) => ({ project: data.project, calculateProgressOn: createProgressCalculator(data) }));

  return listDatesInRange(firstDate, addDaysToDate(firstDate, REMINDER_DAY_COUNT - 1)).flatMap((date) => {
    const goalDate = resolveToday({ date, hour, minute, second: 0 }, dayEndHour);
    const dueProjects = calculators
      .map(({ project, calculateProgressOn }) => ({ project, progress: calculateProgressOn(goalDate) }))
      .filter(({ progress }) => progress.wordsToGo > 0);
    const [firstDueProject] = dueProjects;
    if (!firstDueProject) return [];

    const path = dueProjects.length === 1 ? getProjectPath(firstDueProject.project.id, 'log') : '/';
    return { date, hour, minute, title: 'Time to write', body: describeGoals(dueProjects), path };
  });
}
