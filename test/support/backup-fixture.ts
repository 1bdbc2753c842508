import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { StoredData } from '@/domain/entities';

/** A version 1 backup with rows in every table. Later releases must still import this file unchanged. */
export const BACKUP_V1_TEXT = readFileSync(join(__dirname, '../fixtures/backup-v1.json'), 'utf8');

/** The date on which the fixture's `status` and `active` values are current. */
export const BACKUP_V1_DATE = '2027-01-12';

const { projects, logs, catchUpPlans, snapshotStyles, settings } = JSON.parse(BACKUP_V1_TEXT);
export const BACKUP_V1_DATA: StoredData = { projects, logs, catchUpPlans, snapshotStyles, settings };
