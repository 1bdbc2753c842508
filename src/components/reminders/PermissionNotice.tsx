import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { SPACING } from '@/theme';

const TITLE = 'Notifications are off for Inkpace';

interface PermissionNoticeProps {
  timeText: string;
  /** iOS lists no notification switch in the system settings until the app has prompted once. */
  isRequestable: boolean;
  onRequest: () => Promise<void>;
}

export function PermissionNotice({
  timeText,
  isRequestable,
  onRequest,
}: PermissionNoticeProps): ReactElement {
  const { system } = useServices();
  const { submit: submitRequest } = useSubmit(onRequest, { showsErrorToast: true });
  const { submit: openSettings } = useSubmit(() => system.openSettings(), {
    showsErrorToast: true,
    failureMessage: "Couldn't open the system settings",
  });
  useAnnouncement(TITLE);

  return (
    <View style={styles.container}>
      <Notice tone="accent" title={TITLE} message={`Your ${timeText} reminder starts once they're on.`}>
        <ButtonRow hasEqualWidths>
          {isRequestable && <Button label="Allow notifications" size="compact" onPress={submitRequest} />}
          <Button label="Open system settings" variant="secondary" size="compact" onPress={openSettings} />
        </ButtonRow>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
