import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { HistoryCsvOptions } from '@/domain/spreadsheet/history-types';
import { getEarliestStartDate } from '@/domain/spreadsheet/import-plan';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';
import type { HistoryImportReceipt } from '@/stores/spreadsheet-import';

import { ImportLayout } from './ImportLayout';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { useHistoryParsing } from './use-history-parsing';

interface ReviewStepsProps {
  projectState: ProjectState;
  text: string;
  /** Returns to the choice of a file or pasted text. */
  onExit: () => void;
  onImported: (receipt: HistoryImportReceipt) => void;
}

/** Parses `text`, asks the parser's questions one at a time, and ends in the preview. */
export function ReviewSteps({ projectState, text, onExit, onImported }: ReviewStepsProps): ReactElement {
  // Fixed at mount, so that a date change does not restart the parse and reset the preview.
  const [today] = useState(useToday());
  const { deadline } = projectState.project;
  const [answers, setAnswers] = useState<readonly HistoryCsvOptions[]>([]);
  const [countModeOverride, setCountModeOverride] = useState<HistoryCsvOptions>({});
  const options = useMemo(
    () =>
      [...answers, countModeOverride].reduce((merged, answer) => ({ ...merged, ...answer }), {
        today,
        earliestDate: getEarliestStartDate(deadline),
      }),
    [answers, countModeOverride, today, deadline],
  );
  const parsingState = useHistoryParsing(text, options);
  useAnnouncement('message' in parsingState ? parsingState.message : null);

  function showPreviousStep(): void {
    setCountModeOverride({});
    if (answers.length === 0) onExit();
    else setAnswers(answers.slice(0, -1));
  }

  switch (parsingState.status) {
    case 'parsing':
      return <ProgressStep title="Reading your rows" progress={parsingState.progress} onCancel={onExit} />;
    case 'ambiguous':
      return (
        <QuestionStep
          question={parsingState}
          onAnswer={(answer) => setAnswers([...answers, answer])}
          onBack={showPreviousStep}
        />
      );
    case 'parsed':
      return (
        <PreviewStep
          projectState={projectState}
          history={parsingState}
          onChangeCountMode={(countMode) => setCountModeOverride({ countMode })}
          onBack={showPreviousStep}
          onImported={onImported}
        />
      );
    case 'invalid':
      return (
        <ImportLayout footer={<Button label="Back" variant="secondary" onPress={showPreviousStep} />}>
          <ScreenScrollView>
            <MessageView
              kind="error"
              icon="table"
              title="This can't be imported"
              message={parsingState.message}
            />
          </ScreenScrollView>
        </ImportLayout>
      );
  }
}
