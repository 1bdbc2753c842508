import type { ReactElement } from 'react';

import { ProjectDetailScreen } from '@/components/projects/ProjectDetailScreen';
import { ProjectRoute } from '@/components/shell/ProjectRoute';

export default function ProjectDetailRoute(): ReactElement {
  return <ProjectRoute screen={ProjectDetailScreen} />;
}
