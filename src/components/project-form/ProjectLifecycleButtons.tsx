import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/number-format';
import { useAppStore, useShowToast } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { archiveProject, deleteProject, restoreProject } from '@/stores/project-actions';

interface ProjectLifecycleButtonsProps extends ProjectProps {
  /** Called before the screen closes, since the form's unsaved changes no longer matter. */
  onDeleted: () => void;
}

/** Archive or Restore, and Delete. */
export function ProjectLifecycleButtons({
  projectState: { project, logs },
  onDeleted,
}: ProjectLifecycleButtonsProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const archiveSubmission = useSubmit(
    async () => {
      const isWidgetProject = await archiveProject(store, project.id);
      showToast({
        message: 'Project archived',
        undo: () => restoreProject(store, project.id, { isWidgetProject }),
      });
      router.dismissTo('/');
    },
    { showsErrorToast: true },
  );
  const restoreSubmission = useSubmit(
    async () => {
      await restoreProject(store, project.id);
      showToast({ message: 'Project restored' });
    },
    { showsErrorToast: true },
  );
  const deleteSubmission = useSubmit(
    async () => {
      await deleteProject(store, project.id);
      setIsConfirmingDelete(false);
      onDeleted();
      showToast({ message: 'Project deleted' });
      router.dismissTo('/');
    },
    { isSingleUse: true },
  );

  return (
    <>
      <ButtonRow hasEqualWidths>
        {project.status === 'archived' ? (
          <Button
            label="Restore"
            icon="archiveRestore"
            variant="secondary"
            size="compact"
            onPress={restoreSubmission.submit}
          />
        ) : (
          <Button
            label="Archive"
            icon="archive"
            variant="secondary"
            size="compact"
            onPress={archiveSubmission.submit}
          />
        )}
        <Button
          label="Delete"
          icon="trash"
          variant="dangerTinted"
          size="compact"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title="Delete this project?"
        message={`“${project.title}”${logs.length > 0 ? ` and its ${formatCount(logs.length, 'log')}` : ''} will be deleted. This can't be undone.`}
        confirmLabel="Delete project"
        isDestructive
        errorMessage={deleteSubmission.errorMessage}
        onConfirm={deleteSubmission.submit}
        onCancel={() => {
          deleteSubmission.clearError();
          setIsConfirmingDelete(false);
        }}
      />
    </>
  );
}
