import type { ReactElement } from 'react';

import { ProjectFormScreen } from '@/components/project-form/ProjectFormScreen';
import { ProjectRoute } from '@/components/shell/ProjectRoute';

export default function ProjectEditRoute(): ReactElement {
  return <ProjectRoute screen={ProjectFormScreen} />;
}
