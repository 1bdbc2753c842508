import type { ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { canLogWords } from '@/domain/project-invariants';
import { useAppStore, useToday } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { restoreProject } from '@/stores/project-actions';

export type ProjectSheetName = 'log' | 'catchUp' | 'extendDeadline' | 'timeOff';

export interface ProjectActionsProps extends ProjectProps {
  onOpenSheet: (sheetName: ProjectSheetName) => void;
}

/** The footer of the detail screen. */
export function ProjectActions({
  projectState: { project, progress },
  onOpenSheet,
}: ProjectActionsProps): ReactElement {
  const store = useAppStore();
  const today = useToday();
  const { submit: submitRestore } = useSubmit(() => restoreProject(store, project.id), {
    showsErrorToast: true,
  });

  if (project.status === 'archived')
    return <Button label="Restore project" icon="archiveRestore" onPress={submitRestore} />;

  const needsLaterDeadline = progress.phase === 'deadlinePassed' || progress.phase === 'noWritingDaysLeft';
  return (
    <ButtonRow>
      {needsLaterDeadline && (
        <Button label="Extend deadline" variant="secondary" onPress={() => onOpenSheet('extendDeadline')} />
      )}
      {progress.canCatchUp && (
        <Button
          label="Catch up"
          icon="trendingUp"
          variant="secondary"
          onPress={() => onOpenSheet('catchUp')}
        />
      )}
      <Button
        label="Log words"
        // Without the icon, both buttons fit one row of a 320-point screen.
        icon={needsLaterDeadline ? undefined : 'penLine'}
        isDisabled={!canLogWords(project, today)}
        onPress={() => onOpenSheet('log')}
      />
    </ButtonRow>
  );
}
