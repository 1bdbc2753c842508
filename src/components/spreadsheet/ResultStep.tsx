import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageView } from '@/components/ui/MessageView';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { formatCount } from '@/domain/number-format';
import { getProjectPath } from '@/domain/route-paths';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppStore, useShowToast } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import type { ProjectState } from '@/stores/app-state';
import { undoHistoryImport, type HistoryImportReceipt } from '@/stores/spreadsheet-import';

import { ImportLayout } from './ImportLayout';

interface ResultStepProps {
  projectState: ProjectState;
  receipt: HistoryImportReceipt;
  onUndone: () => void;
}

export function ResultStep({
  projectState: { project, progress },
  receipt,
  onUndone,
}: ResultStepProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const undoSubmission = useSubmit(
    async () => {
      await undoHistoryImport(store, receipt);
      showToast({ message: 'Import undone' });
      onUndone();
    },
    { isSingleUse: true },
  );
  const title = `${formatCount(receipt.logIds.length, 'log')} imported`;
  useAnnouncement(title);

  // History opens above this screen, so that the user can check it, come back and undo.
  const openHistory = (): void => router.navigate(getProjectPath(project.id, 'history'));
  return (
    <ImportLayout
      footer={
        <>
          <ErrorText message={undoSubmission.errorMessage} isCentered />
          <ButtonRow>
            <Button
              label="Undo"
              variant="secondary"
              isBusy={undoSubmission.isSubmitting}
              onPress={undoSubmission.submit}
            />
            <Button label="Done" onPress={navigateBack} />
          </ButtonRow>
        </>
      }
    >
      <ScreenScrollView>
        <MessageView
          icon="check"
          title={title}
          message={`${project.title} is now at ${formatCount(progress.written, 'word')}.`}
        >
          <Button label="See the history" icon="chartColumn" variant="tinted" onPress={openHistory} />
        </MessageView>
      </ScreenScrollView>
    </ImportLayout>
  );
}
