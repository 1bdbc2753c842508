import type { StoredData, Timestamp } from '../entities';
import type { LocalDate } from '../local-date';

export const BACKUP_FORMAT = 'inkpace-backup';
export const BACKUP_VERSION = 1;

export interface Backup {
  exportedAt: Timestamp;
  data: StoredData;
}

export function serializeBackup({ exportedAt, data }: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...data });
}

export function getBackupFileName(date: LocalDate): string {
  return `${BACKUP_FORMAT}-${date}.json`;
}
