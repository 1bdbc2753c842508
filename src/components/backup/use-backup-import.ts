import { useState } from 'react';

import type { Backup } from '@/domain/backup/backup-format';
import { buildImportPreview, type ImportPreview } from '@/domain/backup/import-preview';
import { useAppStore, useServices, useShowToast } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { selectStoredData } from '@/stores/app-state';
import { importBackup, pickBackup } from '@/stores/backup-import';
import { readRecoveryCopy, type RecoveryCopy } from '@/stores/recovery-copies';

/** A validated backup that awaits confirmation. */
export interface PendingImport {
  backup: Backup;
  preview: ImportPreview;
}

export interface BackupImportOptions {
  /** The copy to restore. Without one, the user picks a file. */
  recoveryCopy?: RecoveryCopy;
  onImported?: () => void;
}

export interface BackupImportFlow {
  recoveryCopy: RecoveryCopy | undefined;
  pendingImport: PendingImport | null;
  isReading: boolean;
  isImporting: boolean;
  errorMessage: string | null;
  readBackup: () => void;
  confirmImport: (backup: Backup) => void;
  closeSheet: () => void;
}

/** The state of one import or restore, which `ImportSheet` displays. */
export function useBackupImport({ recoveryCopy, onImported }: BackupImportOptions = {}): BackupImportFlow {
  const store = useAppStore();
  const services = useServices();
  const showToast = useShowToast();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  const readSubmission = useSubmit(
    async () => {
      const backup = await (recoveryCopy
        ? readRecoveryCopy(services, recoveryCopy)
        : pickBackup(services.files));
      if (!backup) return;
      setPendingImport({
        backup,
        preview: buildImportPreview(selectStoredData(store.getState()), backup.data),
      });
    },
    { failureMessage: "Couldn't read the file, try again" },
  );

  // This state is outside the sheet, so that a failure is still reported if the user closes it during the write.
  const importSubmission = useSubmit(async (backup: Backup) => {
    await importBackup(store, services, backup, recoveryCopy);
    setPendingImport(null);
    showToast({ message: recoveryCopy ? 'Earlier data restored' : 'Backup imported' });
    onImported?.();
  });

  return {
    recoveryCopy,
    pendingImport,
    isReading: readSubmission.isSubmitting,
    isImporting: importSubmission.isSubmitting,
    errorMessage: readSubmission.errorMessage ?? importSubmission.errorMessage,
    readBackup: readSubmission.submit,
    confirmImport: importSubmission.submit,
    closeSheet: () => {
      setPendingImport(null);
      readSubmission.clearError();
      importSubmission.clearError();
    },
  };
}
