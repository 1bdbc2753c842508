import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';

/** Displays and announces `message`. Renders nothing without one. */
export function ErrorText({
  message,
  isCentered = false,
}: {
  message: string | null | undefined;
  isCentered?: boolean;
}): ReactElement | null {
  useAnnouncement(message ?? null);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="dangerText" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
