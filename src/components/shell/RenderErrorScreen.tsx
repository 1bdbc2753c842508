import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-app';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logError, system } = useServices();
  useEffect(() => {
    logError(error);
    system.hideSplashScreen();
  }, [error, logError, system]);

  return (
    <FailureScreen
      icon="triangleAlert"
      title="Something went wrong"
      message="Everything you saved is safe on this phone."
    >
      <Button label="Try again" onPress={() => void retry()} />
    </FailureScreen>
  );
}
