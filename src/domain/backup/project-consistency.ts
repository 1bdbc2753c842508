import type { CatchUpPlan, StoredData } from '../entities';
import { getWrittenRangeError } from '../project-invariants';
import { createRecordError, formatRecordName } from './record-error';

function sumWrittenByProject({ projects, logs }: StoredData): Map<string, number> {
  const totals = new Map(projects.map((project) => [project.id, project.startingWords]));
  for (const { projectId, delta } of logs) totals.set(projectId, (totals.get(projectId) ?? 0) + delta);
  return totals;
}

function hasConcurrentPlans(plans: readonly CatchUpPlan[]): boolean {
  if (plans.filter((plan) => plan.active).length > 1) return true;

  // A plan that ends on or before `createdOn` applies on no date.
  const applicablePlans = plans
    .filter(({ createdOn, endedOn }) => endedOn === null || endedOn > createdOn)
    .sort((first, second) => Date.parse(first.createdOn) - Date.parse(second.createdOn));
  return applicablePlans.some(({ endedOn }, index) => {
    const nextPlan = applicablePlans[index + 1];
    return nextPlan !== undefined && (endedOn === null || endedOn > nextPlan.createdOn);
  });
}

/** Throws `ValidationError` if the rows of a project are valid separately but not together. */
export function assertProjectsConsistent(data: StoredData): void {
  const writtenByProject = sumWrittenByProject(data);
  const plansByProject = new Map<string, CatchUpPlan[]>(data.projects.map(({ id }) => [id, []]));
  for (const plan of data.catchUpPlans) plansByProject.get(plan.projectId)?.push(plan);

  data.projects.forEach(({ id, title }, index) => {
    const issue = hasConcurrentPlans(plansByProject.get(id) ?? [])
      ? 'It has two catch-up plans at the same time.'
      : getWrittenRangeError(writtenByProject.get(id) ?? 0);
    if (issue !== null) throw createRecordError(formatRecordName('Project', index, title), issue);
  });
}
