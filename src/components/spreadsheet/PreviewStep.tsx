import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { formatCount } from '@/domain/number-format';
import type { CountMode, ParsedHistory } from '@/domain/spreadsheet/history-types';
import { DEFAULT_IMPORT_CHOICES, planImport, type ImportChoices } from '@/domain/spreadsheet/import-plan';
import { useAppStore, useServices } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import type { ProjectState } from '@/stores/app-state';
import { importHistory, type HistoryImportReceipt } from '@/stores/spreadsheet-import';

import { ImportChoiceGroups } from './ImportChoiceGroups';
import { ImportLayout } from './ImportLayout';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { ProgressStep } from './ProgressStep';

interface PreviewStepProps {
  projectState: ProjectState;
  history: ParsedHistory;
  onChangeCountMode: (countMode: CountMode) => void;
  onBack: () => void;
  onImported: (receipt: HistoryImportReceipt) => void;
}

interface PreviewContentProps extends Omit<PreviewStepProps, 'onImported'> {
  choices: ImportChoices;
  errorMessage: string | null;
  onChangeChoices: (choices: ImportChoices) => void;
  onSubmit: () => void;
}

/** The database write reports no progress, so the work before it fills only this part of the bar. */
const PROGRESS_BEFORE_WRITE = 0.6;

function PreviewContent({
  projectState,
  history,
  choices,
  errorMessage,
  onChangeCountMode,
  onChangeChoices,
  onBack,
  onSubmit,
}: PreviewContentProps): ReactElement {
  const plan = useMemo(() => planImport(history, projectState, choices), [history, projectState, choices]);
  const logCount = plan.includedRows.length;
  return (
    <ImportLayout
      footer={
        <>
          <ErrorText message={errorMessage ?? plan.errorMessage} isCentered />
          <ButtonRow>
            <Button label="Back" variant="secondary" onPress={onBack} />
            <Button
              label={logCount === 0 ? 'Nothing to import' : `Import ${formatCount(logCount, 'log')}`}
              isDisabled={logCount === 0 || plan.errorMessage !== null}
              onPress={onSubmit}
            />
          </ButtonRow>
        </>
      }
    >
      <PreviewList rows={plan.rows} invalidRows={history.invalidRows} choices={choices}>
        <PreviewSummary projectState={projectState} history={history} plan={plan} />
        <ImportChoiceGroups
          project={projectState.project}
          history={history}
          plan={plan}
          choices={choices}
          onChangeChoices={onChangeChoices}
          onChangeCountMode={onChangeCountMode}
        />
      </PreviewList>
    </ImportLayout>
  );
}

export function PreviewStep({ onImported, ...contentProps }: PreviewStepProps): ReactElement {
  const { projectState, history } = contentProps;
  const store = useAppStore();
  const { haptics } = useServices();
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const [progress, setProgress] = useState(0);
  const { submit, isSubmitting, errorMessage, clearError } = useSubmit(
    async () => {
      setProgress(0);
      onImported(
        await importHistory(store, { projectId: projectState.project.id, history, choices }, setProgress),
      );
      haptics.play('success');
    },
    { isSingleUse: true },
  );

  if (isSubmitting)
    return <ProgressStep title="Saving your logs" progress={progress * PROGRESS_BEFORE_WRITE} />;
  return (
    <PreviewContent
      {...contentProps}
      choices={choices}
      errorMessage={errorMessage}
      onChangeChoices={(newChoices) => {
        setChoices(newChoices);
        clearError();
      }}
      onSubmit={submit}
    />
  );
}
