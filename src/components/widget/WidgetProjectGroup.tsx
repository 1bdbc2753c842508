import type { ReactElement } from 'react';

import { SettingRow } from '@/components/settings/SettingRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { useAppState } from '@/hooks/use-app';

export function WidgetProjectGroup(): ReactElement | null {
  const projectsById = useAppState((state) => state.projectsById);
  const projectOptions = [...projectsById.values()]
    .filter(({ project }) => project.status !== 'archived')
    .map(({ project }) => ({ value: project.id, label: project.title }));
  if (projectOptions.length === 0) return null;

  return (
    <ListGroup>
      <SettingRow
        name="widgetProjectId"
        icon="feather"
        label="Project"
        description="Automatic shows the project you logged words for most recently."
        options={[{ value: null, label: 'Automatic' }, ...projectOptions]}
      />
    </ListGroup>
  );
}
