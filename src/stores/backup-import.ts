import type { Backup } from '@/domain/backup/backup-format';
import { parseBackup } from '@/domain/backup/parse-backup';
import type { Files } from '@/services/files';

import { selectStoredData } from './app-state';
import type { AppStore } from './app-store';
import { readTextFile } from './read-text-file';
import {
  pruneRecoveryCopies,
  saveRecoveryCopy,
  type RecoveryCopy,
  type RecoveryServices,
} from './recovery-copies';

/** Opens the file picker and validates the file. Resolves to null on cancel. */
export async function pickBackup(files: Files): Promise<Backup | null> {
  const file = await files.pickFile();
  return file && parseBackup(await readTextFile(file));
}

/**
 * Saves the current data as a recovery copy, then replaces it with `backup` in one transaction.
 * Earlier copies are deleted only after that transaction, so a failure or a crash at any step loses nothing.
 * `restoredCopy` is the recovery copy that `backup` was read from, if any.
 */
export async function importBackup(
  store: AppStore,
  services: RecoveryServices,
  backup: Backup,
  restoredCopy?: RecoveryCopy,
): Promise<void> {
  let savedFileName: string | undefined;
  try {
    await store.commit(async ({ state, timestamp }) => {
      if (state.projectsById.size > 0) {
        savedFileName = await saveRecoveryCopy(services, {
          exportedAt: timestamp,
          data: selectStoredData(state),
        });
      }
      return [{ type: 'replaceAll', data: backup.data }];
    });
  } catch (error) {
    // The data was not replaced, so the new copy is a duplicate of it.
    if (savedFileName) await services.files.deleteDocument(savedFileName).catch(services.logError);
    throw error;
  }
  await pruneRecoveryCopies(services, restoredCopy).catch(services.logError);
}
