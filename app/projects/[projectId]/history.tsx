import type { ReactElement } from 'react';

import { HistoryScreen } from '@/components/history/HistoryScreen';
import { ProjectRoute } from '@/components/shell/ProjectRoute';

export default function ProjectHistoryRoute(): ReactElement {
  return <ProjectRoute screen={HistoryScreen} />;
}
