import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { ImportSheet } from './ImportSheet';
import { useBackupImport } from './use-backup-import';

export function ImportBackupButton(): ReactElement {
  const flow = useBackupImport();
  return (
    <>
      <Button
        label="Import a backup"
        variant="quiet"
        isBusy={flow.isReading || flow.isImporting}
        onPress={flow.readBackup}
      />
      <ImportSheet flow={flow} />
    </>
  );
}
