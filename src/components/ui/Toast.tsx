import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlayState } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import type { ToastState } from '@/stores/overlay-store';
import { createStylesHook, MOTION, RADII, SCREEN_GUTTER, SHADOWS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 7000;
/** Keeps the toast above a screen's footer and the floating button. */
const FOOTER_CLEARANCE = 88;

function ToastCard({ toast }: { toast: ToastState }): ReactElement {
  const styles = useStyles();
  const { id, message, kind = 'success', undo } = toast;
  const dismissToast = useOverlayState((state) => state.dismissToast);
  const { submit: submitUndo, errorMessage } = useSubmit(
    async () => {
      await undo?.();
      AccessibilityInfo.announceForAccessibility('Undone');
      dismissToast(id);
    },
    { isSingleUse: true },
  );
  const isError = kind === 'error' || errorMessage !== null;

  useAnnouncement(errorMessage ?? message);
  // A failed Undo replaces the message and restarts the timeout, so that it can be retried.
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), undo ? UNDO_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dismissToast, id, undo, errorMessage]);

  return (
    <Animated.View entering={FadeInDown.duration(MOTION.fadeDurationMs)} role="status" style={styles.card}>
      <Icon name={isError ? 'circleAlert' : 'circleCheck'} color={isError ? 'dangerText' : 'successText'} />
      <AppText variant="bodyStrong" style={styles.message}>
        {errorMessage ?? message}
      </AppText>
      {undo && <Button label="Undo" variant="tinted" size="compact" onPress={submitUndo} />}
    </Animated.View>
  );
}

export function ToastOverlay(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Deferred, so that the result of the action that it reports is painted first.
  const toast = useDeferredValue(useOverlayState((state) => state.toast));
  return (
    <View style={[styles.overlay, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      {toast && <ToastCard key={toast.id} toast={toast} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER },
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceOverlay,
    boxShadow: SHADOWS.raised,
  },
  message: { flex: 1 },
}));
