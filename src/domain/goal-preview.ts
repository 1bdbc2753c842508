import type { ProjectData } from './entities';
import type { LocalDate } from './local-date';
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
