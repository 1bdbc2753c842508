import type { ReactElement } from 'react';

import { BackupRows } from '@/components/backup/BackupRows';
import { SpreadsheetRows } from '@/components/spreadsheet/SpreadsheetRows';
import { ListGroup } from '@/components/ui/ListGroup';

export function DataGroup(): ReactElement {
  return (
    <ListGroup title="Your data">
      <BackupRows />
      <SpreadsheetRows />
    </ListGroup>
  );
}
