import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { formatPercent } from '@/domain/number-format';
import { useAppStore, useServices } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { exportHistoryCsv } from '@/stores/spreadsheet-export';

export function SpreadsheetRows(): ReactElement {
  const store = useAppStore();
  const services = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const { submit: exportLogs, isSubmitting } = useSubmit(
    () => exportHistoryCsv(store, services, setProgress).finally(() => setProgress(null)),
    { showsErrorToast: true, failureMessage: "Couldn't export, try again" },
  );
  return (
    <>
      <ListRow
        icon="fileText"
        label="Export logs as CSV"
        value={progress === null ? undefined : formatPercent(progress, 1, 0)}
        isBusy={isSubmitting}
        onPress={exportLogs}
      />
      <ListRow
        icon="table"
        label="Import from a spreadsheet"
        onPress={() => router.navigate('/settings/import-history')}
      />
    </>
  );
}
