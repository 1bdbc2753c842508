import type { ProjectData } from './entities';

/** Returns a key whose string order ranks projects by their latest log, then by creation; '' sorts first. */
function getRecencyKey({ project, logs }: ProjectData): string {
  let lastLoggedAt = '';
  for (const { createdAt } of logs) {
    if (createdAt > lastLoggedAt) lastLoggedAt = createdAt;
  }
  return `${lastLoggedAt} ${project.createdAt}`;
}

/** Returns the project with `chosenProjectId`, else the most recently logged, else the newest; never an archived one. */
export function selectWidgetProject<Data extends ProjectData>(
  projects: Iterable<Data>,
  chosenProjectId: string | null,
): Data | null {
  const candidates = [...projects].filter(({ project }) => project.status !== 'archived');
  const chosenProject = candidates.find(({ project }) => project.id === chosenProjectId);
  if (chosenProject) return chosenProject;

  let latestProject: Data | null = null;
  let latestKey = '';
  for (const candidate of candidates) {
    const key = getRecencyKey(candidate);
    if (key >= latestKey) [latestProject, latestKey] = [candidate, key];
  }
  return latestProject;
}
