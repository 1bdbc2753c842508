import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `close` for a form, `back` for any other screen. */
  exitKind?: 'back' | 'close';
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, exitKind = 'back', action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {exitKind === 'back' ? (
        <IconButton icon="chevronLeft" label="Back" onPress={navigateBack} />
      ) : (
        <IconButton icon="x" label="Close" onPress={navigateBack} />
      )}
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET_SIZE },
});
