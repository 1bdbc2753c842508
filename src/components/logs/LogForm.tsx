import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { SegmentedControl, type LabeledOption } from '@/components/ui/SegmentedControl';
import { useSheetDiscardGuard } from '@/components/ui/sheet-context';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import type { WordLog } from '@/domain/entities';
import { countCharacters, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { LocalDate } from '@/domain/local-date';
import {
  createLogDraft,
  resolveLogDraft,
  type InvalidLogDraft,
  type LogDraft,
  type LogMode,
} from '@/domain/log-draft';
import { formatCount } from '@/domain/number-format';
import { useToday } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { useAppContext } from '@/providers/app-context';
import { getPreferredLogMode, setPreferredLogMode } from '@/stores/flags-store';
import { SPACING } from '@/theme';

import { AmountInput } from './AmountInput';
import { DayEndNotice } from './DayEndNotice';
import { LogDateChips } from './LogDateChips';
import { LogOutcome } from './LogOutcome';
import { useLogActions } from './use-log-actions';

const MODE_OPTIONS: readonly LabeledOption<LogMode>[] = [
  { value: 'delta', label: 'Words added' },
  { value: 'total', label: 'New total' },
];

interface LogFormProps extends ProjectProps {
  editedLog: WordLog | null;
  initialDate: LocalDate | null;
  onClose: () => void;
}

export function LogForm({ projectState, editedLog, initialDate, onClose }: LogFormProps): ReactElement {
  const { project } = projectState;
  const today = useToday();
  const { flagsStore } = useAppContext();
  const { saveLog, removeLog } = useLogActions();
  const [draft, setDraft] = useState(() =>
    createLogDraft(editedLog, getPreferredLogMode(flagsStore, project.id), initialDate),
  );
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  useSheetDiscardGuard(draft.note.trim() !== (editedLog?.note ?? '').trim());

  const { submit, errorMessage, clearError } = useSubmit(
    async (action: () => Promise<void>) => {
      await action();
      onClose();
    },
    { isSingleUse: true },
  );

  const resolution = resolveLogDraft(draft, projectState, today);
  const validLog = resolution.status === 'valid' ? resolution : null;

  function getFieldError(field: InvalidLogDraft['field']): string | null {
    if (resolution.status === 'valid' || resolution.field !== field) return null;
    return hasAttemptedSave || !resolution.isIncomplete ? resolution.message : null;
  }

  function updateDraft(changedDraft: Partial<LogDraft>): void {
    setDraft((oldDraft) => ({ ...oldDraft, ...changedDraft }));
    setHasAttemptedSave(false);
    clearError();
  }

  function selectMode(mode: LogMode): void {
    updateDraft({ mode });
    if (!editedLog) setPreferredLogMode(flagsStore, project.id, mode);
  }

  function handleSavePress(): void {
    setHasAttemptedSave(true);
    if (validLog) submit(() => saveLog(project.id, draft));
  }

  const amountError = getFieldError('amount');
  const noteLength = countCharacters(draft.note);
  return (
    <SheetContent
      title={editedLog ? 'Edit log' : 'Log words'}
      caption={project.title}
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <ButtonRow>
            {editedLog && (
              <Button
                label="Delete"
                icon="trash"
                variant="dangerTinted"
                onPress={() => submit(() => removeLog(editedLog))}
              />
            )}
            <Button
              label={
                validLog && validLog.delta < 0
                  ? `Save a cut of ${formatCount(-validLog.delta, 'word')}`
                  : 'Save'
              }
              onPress={handleSavePress}
            />
          </ButtonRow>
        </>
      }
    >
      <SegmentedControl
        label="What you enter"
        options={MODE_OPTIONS}
        value={draft.mode}
        onChange={selectMode}
      />
      <View>
        <AmountInput draft={draft} onChange={updateDraft} onSubmit={handleSavePress} />
        {amountError ? (
          <ErrorText message={amountError} isCentered />
        ) : (
          <LogOutcome projectState={projectState} draft={draft} log={validLog} />
        )}
      </View>
      <View style={styles.details}>
        <LogDateChips
          value={draft.date}
          minDate={project.startDate}
          onChange={(date) => updateDraft({ date })}
        />
        <DayEndNotice />
        <ErrorText message={getFieldError('date')} />
        <TextField
          label="Note"
          isLabelHidden
          placeholder="Add a note (optional)"
          returnKeyType="done"
          value={draft.note}
          suffix={noteLength > MAX_NOTE_LENGTH * 0.75 ? `${noteLength}/${MAX_NOTE_LENGTH}` : undefined}
          error={getFieldError('note')}
          onChangeText={(note) => updateDraft({ note })}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.sm } });
