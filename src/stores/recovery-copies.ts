import { serializeBackup, type Backup } from '@/domain/backup/backup-format';
import { parseBackup } from '@/domain/backup/parse-backup';
import type { LocalDate } from '@/domain/local-date';
import type { Services } from '@/services/services';

export type RecoveryServices = Pick<Services, 'files' | 'clock' | 'logError'>;

/** A backup of the data that an import replaced. Its file name holds every field, so listing reads no file. */
export interface RecoveryCopy {
  fileName: string;
  /** Orders the copies even if the clock moves back. */
  sequenceNumber: number;
  date: LocalDate;
  hour: number;
  minute: number;
}

const MAX_RECOVERY_COPIES = 3;
const FILE_NAME_PATTERN = /^recovery-(\d+)-(\d{4}-\d\d-\d\d)-(\d+)-(\d+)\.json$/;

function parseFileName(fileName: string): RecoveryCopy | null {
  const [, sequenceNumber, date, hour, minute] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (date === undefined) return null;
  return {
    fileName,
    sequenceNumber: Number(sequenceNumber),
    date,
    hour: Number(hour),
    minute: Number(minute),
  };
}

/** Returns the copies newest first. */
export async function listRecoveryCopies({ files }: RecoveryServices): Promise<RecoveryCopy[]> {
  return (await files.listDocuments())
    .flatMap((fileName) => parseFileName(fileName) ?? [])
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export async function readRecoveryCopy({ files }: RecoveryServices, copy: RecoveryCopy): Promise<Backup> {
  return parseBackup(await files.readDocument(copy.fileName));
}

/** Writes `backup` to a new file, never over an earlier copy, and returns the file name. */
export async function saveRecoveryCopy(services: RecoveryServices, backup: Backup): Promise<string> {
  const [newestCopy] = await listRecoveryCopies(services);
  const { date, hour, minute } = services.clock.getLocalDateTime();
  const fileName = `recovery-${(newestCopy?.sequenceNumber ?? 0) + 1}-${date}-${hour}-${minute}.json`;
  await services.files.writeDocument(fileName, serializeBackup(backup));
  return fileName;
}

/** Deletes `restoredCopy`, whose data is now in the database, and all but the newest of the other copies. */
export async function pruneRecoveryCopies(
  services: RecoveryServices,
  restoredCopy?: RecoveryCopy,
): Promise<void> {
  if (restoredCopy) await services.files.deleteDocument(restoredCopy.fileName);
  for (const { fileName } of (await listRecoveryCopies(services)).slice(MAX_RECOVERY_COPIES)) {
    await services.files.deleteDocument(fileName);
  }
}
