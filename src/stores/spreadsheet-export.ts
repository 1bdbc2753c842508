import { getHistoryCsvFileName, serializeHistoryCsv } from '@/domain/spreadsheet/history-export';
import { ValidationError } from '@/domain/validation-error';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import { runInTimeSlices, type ProgressListener } from './spreadsheet-task';

/** Writes every log to a temporary CSV file and opens the share sheet. Resolves when the sheet closes. */
export async function exportHistoryCsv(
  store: AppStore,
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const { projectsById, today } = store.getState();
  const projects = [...projectsById.values()];
  if (projects.every(({ logs }) => logs.length === 0)) {
    throw new ValidationError('There are no logs to export yet.');
  }
  const text = await runInTimeSlices(serializeHistoryCsv(projects), onProgress);
  await sharing.shareFile(await files.writeTemporaryFile(getHistoryCsvFileName(today), text), 'csv');
}
