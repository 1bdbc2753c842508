import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { SheetContent } from '@/components/ui/SheetContent';
import { createCatchUpPreviewer, getMaxWindowDays } from '@/domain/catch-up-options';
import { listCatchUpNotes } from '@/domain/catch-up-text';
import { formatLongDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/local-date';
import { formatCount } from '@/domain/number-format';
import { useAppState, useAppStore, useShowToast } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { startCatchUpPlan } from '@/stores/catch-up-actions';
import { SPACING } from '@/theme';

import { OptionCard } from './OptionCard';
import { PaceWarning } from './PaceWarning';
import { WindowOption } from './WindowOption';

interface CatchUpFormProps extends ProjectProps {
  /** A prop, so that it stays consistent with `projectState` while the sheet closes. */
  today: LocalDate;
  onClose: () => void;
}

/** Requires `progress.canCatchUp`. */
export function CatchUpForm({ projectState, today, onClose }: CatchUpFormProps): ReactElement {
  const { project, progress } = projectState;
  const store = useAppStore();
  const showToast = useShowToast();
  const defaultWindowDays = useAppState((state) => state.settings.defaultCatchUpDays);
  const [requestedWindowDays, setRequestedWindowDays] = useState(defaultWindowDays);
  const [isSpreadRequested, setIsSpreadRequested] = useState(false);

  const previewOption = useMemo(
    () => createCatchUpPreviewer({ ...projectState, today }),
    [projectState, today],
  );
  const maxWindowDays = getMaxWindowDays(progress);
  const windowDays = Math.min(requestedWindowDays, maxWindowDays ?? requestedWindowDays);
  const spreadPreview = previewOption(null);
  const windowPreview = maxWindowDays === null ? null : previewOption(windowDays);
  const isSpreadSelected = isSpreadRequested || windowPreview === null;
  const selectedPreview = isSpreadSelected ? spreadPreview : windowPreview;
  const notes = listCatchUpNotes(progress);

  const { submit, errorMessage } = useSubmit(
    async () => {
      await startCatchUpPlan(store, project.id, isSpreadSelected ? null : windowDays);
      onClose();
      showToast({ message: `Plan set: ${formatCount(selectedPreview.goal, 'word')} a day` });
    },
    { isSingleUse: true },
  );

  function selectWindow(dayCount: number): void {
    setRequestedWindowDays(dayCount);
    setIsSpreadRequested(false);
  }

  return (
    <SheetContent
      title="Catch up"
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
            <Button label="Confirm plan" onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      <AppText color="textMuted">
        {"You're "}
        <AppText variant="bodyStrong">{formatCount(progress.deficit, 'word')}</AppText>
        {` behind. ${windowPreview ? 'Both plans finish' : 'This plan finishes'} by ${formatLongDate(project.deadline, today)}.`}
      </AppText>
      {/* The sheet grows upward, so a warning above the options does not move the stepper. */}
      {selectedPreview.exceedsPaceLimit && (
        <PaceWarning projectState={projectState} today={today} onNavigate={onClose} />
      )}
      <View role="radiogroup" aria-label="Catch-up plan" style={styles.options}>
        <OptionCard
          title="Spread it out"
          description={`Over ${formatCount(progress.writingDaysLeft, 'writing day')}`}
          goal={spreadPreview.goal}
          isSelected={isSpreadSelected}
          onSelect={() => setIsSpreadRequested(true)}
        />
        {windowPreview && maxWindowDays !== null && (
          <WindowOption
            preview={windowPreview}
            windowDays={windowDays}
            maxWindowDays={maxWindowDays}
            today={today}
            isSelected={!isSpreadSelected}
            onSelect={selectWindow}
          />
        )}
      </View>
      {notes.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.md } });
