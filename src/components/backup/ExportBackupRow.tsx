import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDeviceFlags, useShowToast, useToday } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { useAppContext } from '@/providers/app-context';
import { exportBackup } from '@/stores/backup-export';
import { MAX_FILE_MEGABYTES } from '@/stores/read-text-file';

import { formatTimestampDate } from './backup-text';

export function ExportBackupRow(): ReactElement {
  const { appStore, flagsStore, services } = useAppContext();
  const showToast = useShowToast();
  const today = useToday();
  const lastExportAt = useDeviceFlags((flags) => flags.lastBackupExportAt);

  const { submit, isSubmitting } = useSubmit(
    async () => {
      const { exportedAt, exceedsImportLimit } = await exportBackup(appStore, services);
      flagsStore.setState({ lastBackupExportAt: exportedAt });
      if (exceedsImportLimit) {
        showToast({
          kind: 'error',
          message: `This backup is complete, but over the ${MAX_FILE_MEGABYTES} MB that Inkpace can import.`,
        });
      }
    },
    { showsErrorToast: true, failureMessage: "Couldn't export, try again" },
  );

  return (
    <ListRow
      icon="upload"
      label="Export backup"
      description={
        lastExportAt ? `Last exported ${formatTimestampDate(lastExportAt, today)}` : 'Not exported yet'
      }
      isBusy={isSubmitting}
      onPress={submit}
    />
  );
}
