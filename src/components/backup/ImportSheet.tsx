import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { ImportConfirmation } from './ImportConfirmation';
import { ImportFailure } from './ImportFailure';
import type { BackupImportFlow } from './use-backup-import';

export function ImportSheet({ flow }: { flow: BackupImportFlow }): ReactElement {
  const { pendingImport, errorMessage, closeSheet } = flow;
  return (
    <Sheet isOpen={pendingImport !== null || errorMessage !== null} onClose={closeSheet}>
      {pendingImport ? <ImportConfirmation flow={flow} {...pendingImport} /> : <ImportFailure flow={flow} />}
    </Sheet>
  );
}
