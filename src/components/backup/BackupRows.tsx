import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/use-app';

import { describeRecoveryCopy } from './backup-text';
import { ExportBackupRow } from './ExportBackupRow';
import { ImportSheet } from './ImportSheet';
import { useBackupImport, type BackupImportOptions } from './use-backup-import';
import { useRecoveryCopies } from './use-recovery-copies';

function ImportRow(options: BackupImportOptions): ReactElement {
  const { recoveryCopy } = options;
  const flow = useBackupImport(options);
  const today = useToday();
  return (
    <>
      <ListRow
        icon={recoveryCopy ? 'history' : 'download'}
        label={recoveryCopy ? 'Restore earlier data' : 'Import backup'}
        description={recoveryCopy && describeRecoveryCopy(recoveryCopy, today)}
        isBusy={flow.isReading || flow.isImporting}
        onPress={flow.readBackup}
      />
      <ImportSheet flow={flow} />
    </>
  );
}

/** The export and import rows of a `ListGroup`, and one restore row for each recovery copy. */
export function BackupRows(): ReactElement {
  const { copies, refreshCopies } = useRecoveryCopies();
  return (
    <>
      <ExportBackupRow />
      <ImportRow onImported={refreshCopies} />
      {copies.map((copy) => (
        <ImportRow key={copy.fileName} recoveryCopy={copy} onImported={refreshCopies} />
      ))}
    </>
  );
}
