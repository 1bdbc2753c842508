import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { createStylesHook, SCREEN_GUTTER, SPACING } from '@/theme';

interface ScreenProps {
  /** The main actions, kept above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Set on a screen with inputs of its own; an input in a sheet moves only the sheet. */
  avoidsKeyboard?: boolean;
}

/** Fills the window below the status bar. Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */
export function Screen({
  footer,
  avoidsKeyboard = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  // The keyboard covers the home bar, so it may overlap the padding that clears it.
  const keyboardOffset = footer ? SPACING.md - bottomPadding : 0;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {children}
      {footer ? <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
