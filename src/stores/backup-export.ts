import { getBackupFileName, serializeBackup } from '@/domain/backup/backup-format';
import type { Timestamp } from '@/domain/entities';
import type { Services } from '@/services/services';

import { selectStoredData } from './app-state';
import type { AppStore } from './app-store';
import { MAX_FILE_BYTES } from './read-text-file';

interface ExportedBackup {
  exportedAt: Timestamp;
  /** Whether the file is larger than `MAX_FILE_BYTES`, so that an import would reject it. */
  exceedsImportLimit: boolean;
}

/** Writes all data to a temporary file and opens the share sheet. Resolves when the sheet closes. */
export async function exportBackup(
  store: AppStore,
  { clock, files, sharing }: Pick<Services, 'clock' | 'files' | 'sharing'>,
): Promise<ExportedBackup> {
  const exportedAt = clock.getTimestamp();
  const text = serializeBackup({ exportedAt, data: selectStoredData(store.getState()) });
  const fileUri = await files.writeTemporaryFile(getBackupFileName(clock.getLocalDateTime().date), text);
  await sharing.shareFile(fileUri, 'json');
  return { exportedAt, exceedsImportLimit: new TextEncoder().encode(text).length > MAX_FILE_BYTES };
}
