export const APP_URL_SCHEME = 'inkpace';

/** `log` opens the project with its Log sheet. */
type ProjectSubpath = 'log' | 'edit' | 'history' | 'snapshot';

/** Returns the route of a project. Screens, widgets and reminders all link through it. */
export function getProjectPath(projectId: string, subpath?: ProjectSubpath): string {
  const projectPath = `/projects/${encodeURIComponent(projectId)}`;
  if (subpath === undefined) return projectPath;
  return subpath === 'log' ? `${projectPath}?sheet=log` : `${projectPath}/${subpath}`;
}
