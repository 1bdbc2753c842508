import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { SheetContent } from '@/components/ui/SheetContent';
import { useToday } from '@/hooks/use-app';

import { describeRecoveryCopy, formatTimestampDate } from './backup-text';
import { DataSummaryCard } from './DataSummaryCard';
import { UnmatchedLogsNotice } from './UnmatchedLogsNotice';
import type { BackupImportFlow, PendingImport } from './use-backup-import';

export function ImportConfirmation({
  flow,
  backup,
  preview,
}: PendingImport & { flow: BackupImportFlow }): ReactElement {
  const { recoveryCopy, isImporting, errorMessage, confirmImport, closeSheet } = flow;
  const today = useToday();
  const verb = recoveryCopy ? 'Restore' : 'Import';

  const footer = (
    <>
      <ErrorText message={errorMessage && `${errorMessage}. Nothing was replaced.`} isCentered />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" isDisabled={isImporting} onPress={closeSheet} />
        {/* A closing sheet keeps its last props, so the button also stays disabled after a success. */}
        <Button
          label={preview.replaced ? 'Replace my data' : verb}
          variant={preview.replaced ? 'danger' : 'primary'}
          isBusy={isImporting}
          isDisabled={isImporting}
          onPress={() => confirmImport(backup)}
        />
      </ButtonRow>
    </>
  );

  return (
    <SheetContent title={recoveryCopy ? 'Restore earlier data?' : 'Import this backup?'} footer={footer}>
      <AppText color="textMuted">
        {preview.replaced
          ? 'This replaces all your projects and settings. What you have now is saved first, and Settings can restore it.'
          : 'This brings back your projects, logs and settings.'}
      </AppText>
      <DataSummaryCard
        title={
          recoveryCopy
            ? describeRecoveryCopy(recoveryCopy, today)
            : `Backup from ${formatTimestampDate(backup.exportedAt, today)}`
        }
        summary={preview.incoming}
      />
      {preview.replaced && <DataSummaryCard title="On this phone now" summary={preview.replaced} />}
      {preview.unmatchedLogCount > 0 && (
        <UnmatchedLogsNotice preview={preview} isRestore={recoveryCopy !== undefined} />
      )}
    </SheetContent>
  );
}
