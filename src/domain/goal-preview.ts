import type { ProjectData } from './entities';
import type { LocalDate } from './local-date';
import { formatCount } from './number-format';
import { calculateProgress } from './progress';
import type { Progress } from './progress-types';
import { hasScheduleChanged } from './project-edit';
import type { ProjectFields } from './project-schema';

/** Returns the progress that saving `fields` would give. `storedData` is null for a new project. */
export function previewProgress(
  fields: ProjectFields,
  storedData: ProjectData | null,
  today: LocalDate,
): Progress {
  const keepsPlans = storedData !== null && !hasScheduleChanged(storedData.project, fields);
  return calculateProgress({
    project: { ...fields, id: '', status: 'active', createdAt: '', updatedAt: '' },
    logs: storedData?.logs ?? [],
    catchUpPlans: keepsPlans ? storedData.catchUpPlans : [],
    today,
  });
}

/** A schedule edit changes the planned total of past days too. Returns null unless that increases the deficit. */
export function describeDeficitIncrease(storedProgress: Progress, editedProgress: Progress): string | null {
  const { canCatchUp, deficit } = editedProgress;
  if (!canCatchUp || deficit <= storedProgress.deficit) return null;
  return `This redraws your schedule, so you'll be ${formatCount(deficit, 'word')} behind it. The new goal still finishes on time.`;
}
