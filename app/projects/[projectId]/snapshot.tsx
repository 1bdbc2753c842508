import type { ReactElement } from 'react';

import { ProjectRoute } from '@/components/shell/ProjectRoute';
import { SnapshotScreen } from '@/components/snapshot/SnapshotScreen';

export default function ProjectSnapshotRoute(): ReactElement {
  return <ProjectRoute screen={SnapshotScreen} />;
}
