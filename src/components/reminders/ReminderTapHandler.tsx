import { router, useNavigationContainerRef, usePathname } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-app';

/** Opens the route of a tapped reminder above the home screen. Mount it after the screen stack. */
export function ReminderTapHandler(): null {
  const { reminders } = useServices();
  const navigationRef = useNavigationContainerRef();
  const currentPathname = usePathname();

  const openPath = useEffectEvent((path: string) => {
    // The screen that `path` names stays mounted, with any input in its sheet.
    if (path.split('?')[0] !== currentPathname && navigationRef.canGoBack()) {
      navigationRef.dispatch(StackActions.popToTop());
      // A form with unsaved changes prevents the pop and asks whether to discard them.
      if (navigationRef.canGoBack()) return;
    }
    if (path !== '/') router.navigate(path);
  });

  useEffect(() => reminders.subscribeToTaps((path) => openPath(path)), [reminders]);
  return null;
}
