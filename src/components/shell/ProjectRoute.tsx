import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useAppState } from '@/hooks/use-app';
import { useLastDefined } from '@/hooks/use-last-defined';
import type { ProjectState } from '@/stores/app-state';

import { NotFoundScreen } from './NotFoundScreen';

export interface ProjectProps {
  projectState: ProjectState;
}

/** Renders `screen` for the project in the route's `projectId` parameter, or the not-found screen. */
export function ProjectRoute({
  screen: ProjectScreen,
}: {
  screen: ComponentType<ProjectProps>;
}): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const storedState = useAppState((state) => state.projectsById.get(projectId));
  // A screen that deletes its project keeps its content while it leaves the stack.
  const projectState = useLastDefined(storedState);

  if (projectState?.project.id !== projectId) return <NotFoundScreen subject="project" />;
  return <ProjectScreen key={projectId} projectState={projectState} />;
}
