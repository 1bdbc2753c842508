import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';

import { ReminderTapHandler } from '@/components/reminders/ReminderTapHandler';
import { ConfettiOverlay } from '@/components/ui/Confetti';
import { ToastOverlay } from '@/components/ui/Toast';
import { useAppState, useServices } from '@/hooks/use-app';
import { FONT_ASSETS } from '@/theme';

import { LoadFailureScreen } from './LoadFailureScreen';
import { ScreenStack } from './ScreenStack';

/** Renders nothing, under the splash screen, until the fonts and the database are loaded. */
export function RootLayout(): ReactElement | null {
  const { system } = useServices();
  const loadStatus = useAppState((state) => state.loadStatus);
  // After a font error the text uses the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [isLoading, system]);

  if (isLoading) return null;
  if (loadStatus !== 'ready') return <LoadFailureScreen loadStatus={loadStatus} />;
  return (
    <>
      <BottomSheetModalProvider>
        <ScreenStack />
      </BottomSheetModalProvider>
      <ReminderTapHandler />
      <ToastOverlay />
      <ConfettiOverlay />
    </>
  );
}
