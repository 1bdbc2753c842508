import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { BackupImportFlow } from './use-backup-import';

export function ImportFailure({ flow }: { flow: BackupImportFlow }): ReactElement {
  const { recoveryCopy, errorMessage, closeSheet, readBackup } = flow;
  useAnnouncement(errorMessage);

  function retryRead(): void {
    closeSheet();
    readBackup();
  }

  return (
    <SheetContent
      title={recoveryCopy ? "Couldn't restore" : "Couldn't import"}
      footer={
        <ButtonRow>
          <Button label="Done" variant="secondary" onPress={closeSheet} />
          <Button label={recoveryCopy ? 'Try again' : 'Choose a file'} onPress={retryRead} />
        </ButtonRow>
      }
    >
      {errorMessage !== null && <Notice tone="danger" icon="circleAlert" message={errorMessage} />}
      <AppText color="textMuted">Nothing on this phone has changed.</AppText>
    </SheetContent>
  );
}
