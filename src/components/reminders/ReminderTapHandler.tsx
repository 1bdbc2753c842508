import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-app';

function openPath(path: string): void {
  // `navigate` would push a second home screen.
  if (path === '/') router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the route of each tapped reminder. It must mount with the screen stack, which receives the launch tap. */
export function ReminderTapHandler(): null {
  const { reminders } = useServices();
  useEffect(() => reminders.subscribeToTaps(openPath), [reminders]);
  return null;
}
