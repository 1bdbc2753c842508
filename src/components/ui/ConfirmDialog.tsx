import { useEffect, type ReactElement } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, RADII, SHADOWS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // The keyboard would cover the buttons on a short screen.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog} collapsable={false} onAccessibilityEscape={onCancel}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </ScrollView>
          <ErrorText message={errorMessage} />
          <ButtonRow hasEqualWidths>
            <Button label={cancelLabel} variant="secondary" size="compact" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="compact"
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ isOpen, onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 350,
    maxHeight: '85%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  text: { gap: SPACING.sm },
}));
