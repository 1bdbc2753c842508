import type { ReactElement } from 'react';

import { ProjectDetailScreen } from '@/components/projects/ProjectDetailScreen';
import { ProjectRoute } from '@/components/shell/ProjectRoute';
import { useHomeAsBackTarget } from '@/hooks/use-home-as-back-target';

export default function ProjectDetailRoute(): ReactElement {
  useHomeAsBackTarget();
  return <ProjectRoute screen={ProjectDetailScreen} />;
}
