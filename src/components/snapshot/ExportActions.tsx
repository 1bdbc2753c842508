import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SPACING } from '@/theme';

import type { SnapshotExport } from './use-snapshot-export';

const PERMISSION_MESSAGE = 'To save, allow Inkpace to add photos in settings. You can still share.';

export function ExportActions({
  shareSubmission,
  saveSubmission,
  isPermissionDenied,
  openSettings,
  isHidden,
}: SnapshotExport & { isHidden: boolean }): ReactElement | null {
  useAnnouncement(isPermissionDenied ? PERMISSION_MESSAGE : null);
  if (isHidden) return null;
  return (
    <>
      {isPermissionDenied && (
        <Notice tone="accent" message={PERMISSION_MESSAGE}>
          <Button label="Open settings" variant="secondary" size="compact" onPress={openSettings} />
        </Notice>
      )}
      <ButtonRow>
        <Button
          label="Save to photos"
          variant="secondary"
          icon="download"
          isBusy={saveSubmission.isSubmitting}
          isDisabled={shareSubmission.isSubmitting}
          onPress={saveSubmission.submit}
          style={styles.button}
        />
        <Button
          label="Share"
          icon="share"
          isBusy={shareSubmission.isSubmitting}
          isDisabled={saveSubmission.isSubmitting}
          onPress={shareSubmission.submit}
          style={styles.button}
        />
      </ButtonRow>
    </>
  );
}

// The default padding would stack the buttons on a screen 320 points wide.
const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
