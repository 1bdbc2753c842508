import { useState, type ReactElement } from 'react';

import { DailyGoalPreview } from '@/components/project-form/DailyGoalPreview';
import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { useSheetDiscardGuard } from '@/components/ui/sheet-context';
import { SheetContent } from '@/components/ui/SheetContent';
import { findProjectIssues, hasScheduleChanged } from '@/domain/project-edit';
import { useAppStore, useShowToast, useToday } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { editProject } from '@/stores/project-actions';

import { TimeOffEditor } from './TimeOffEditor';

interface TimeOffFormProps extends ProjectProps {
  onClose: () => void;
}

function TimeOffForm({ projectState, onClose }: TimeOffFormProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const today = useToday();
  const { project, progress } = projectState;
  const [timeOff, setTimeOff] = useState(project.timeOff);

  const fields = { ...project, timeOff };
  const [issue] = findProjectIssues(fields, projectState, today);
  const hasChanges = hasScheduleChanged(project, fields);
  useSheetDiscardGuard(hasChanges);

  const { submit, errorMessage } = useSubmit(
    async () => {
      await editProject(store, project.id, { timeOff });
      onClose();
      showToast({ message: 'Time off saved' });
    },
    { isSingleUse: true },
  );

  // A long list can push the preview's notice out of view, so the button repeats it.
  const endsPlan = hasChanges && progress.catchUp?.state === 'active';
  return (
    <SheetContent
      title="Time off"
      caption={project.title}
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <Button
            label={endsPlan ? 'Save and end catch-up plan' : 'Save time off'}
            isDisabled={!hasChanges || issue !== undefined}
            onPress={submit}
          />
        </>
      }
    >
      <AppText color="textMuted">
        Days off have no goal and keep your streak. You can also add days that have passed.
      </AppText>
      <TimeOffEditor
        timeOff={timeOff}
        minDate={project.startDate}
        maxDate={project.deadline}
        error={issue?.message}
        onChange={setTimeOff}
      />
      {!issue && <DailyGoalPreview fields={fields} storedState={projectState} />}
    </SheetContent>
  );
}

export function TimeOffSheet({ isOpen, ...formProps }: TimeOffFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <TimeOffForm {...formProps} />
    </Sheet>
  );
}
