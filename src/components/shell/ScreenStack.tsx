import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useOverlayState } from '@/hooks/use-app';
import { useTheme } from '@/theme';

/** From iOS 26 a horizontal drag anywhere navigates back, which conflicts with charts and sliders. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Hides `children` from screen readers while a sheet covers them. */
function SheetUnderlay({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useOverlayState((state) => state.openSheetIds.length > 0);
  return (
    <View aria-hidden={isSheetOpen} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

export function ScreenStack(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // A native modal would cover the sheets on iOS, so forms are ordinary screens that slide up.
  const formOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    animationDuration: 300,
  } as const;
  return (
    <SheetUnderlay>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="new-project" options={formOptions} />
        <Stack.Screen name="projects/[projectId]/edit" options={formOptions} />
        <Stack.Screen name="projects/[projectId]/history" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="projects/[projectId]/snapshot" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="settings/import-history" options={formOptions} />
      </Stack>
    </SheetUnderlay>
  );
}

const styles = StyleSheet.create({ underlay: { flex: 1 } });
