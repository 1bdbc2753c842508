import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { MessageView } from '@/components/ui/MessageView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAppState } from '@/hooks/use-app';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { HistoryImportReceipt } from '@/stores/spreadsheet-import';

import { ImportLayout } from './ImportLayout';
import { ResultStep } from './ResultStep';
import { ReviewSteps } from './ReviewSteps';
import { SourceStep } from './SourceStep';

function NoProjectStep(): ReactElement {
  return (
    <ImportLayout>
      <ScreenScrollView>
        <MessageView
          icon="table"
          title="Start with a project"
          message="Your history is added to a project. Create one, then come back here to import."
        >
          <Button label="Create a project" icon="plus" onPress={() => router.navigate('/new-project')} />
        </MessageView>
      </ScreenScrollView>
    </ImportLayout>
  );
}

export function ImportHistoryScreen(): ReactElement {
  const projectsById = useAppState((state) => state.projectsById);
  const [projectId, setProjectId] = useState<string | null>(null);
  const [pastedText, setPastedText] = useState('');
  const [sourceText, setSourceText] = useState<string | null>(null);
  const [receipt, setReceipt] = useState<HistoryImportReceipt | null>(null);
  const leaveGuard = useLeaveGuard(pastedText.trim() !== '' && receipt === null);

  const projectStates = [...projectsById.values()].filter(({ project }) => project.status !== 'archived');
  const projectState = projectStates.find(({ project }) => project.id === projectId) ?? projectStates[0];

  if (!projectState) return <NoProjectStep />;
  if (receipt)
    return <ResultStep projectState={projectState} receipt={receipt} onUndone={() => setReceipt(null)} />;
  return (
    <>
      {sourceText === null ? (
        <SourceStep
          projects={projectStates.map(({ project }) => project)}
          project={projectState.project}
          pastedText={pastedText}
          onSelectProject={setProjectId}
          onChangePastedText={setPastedText}
          onSubmit={setSourceText}
        />
      ) : (
        <ReviewSteps
          projectState={projectState}
          text={sourceText}
          onExit={() => setSourceText(null)}
          onImported={(newReceipt) => {
            setReceipt(newReceipt);
            setSourceText(null);
          }}
        />
      )}
      <DiscardDialog
        isOpen={leaveGuard.isLeavePending}
        onDiscard={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </>
  );
}
