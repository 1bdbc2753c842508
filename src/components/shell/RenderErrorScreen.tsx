import type { ErrorBoundaryProps } from 'expo-router';
import { CommonActions, useNavigation, useRoute } from 'expo-router/react-navigation';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-app';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ error }: ErrorBoundaryProps): ReactElement {
  const { logError, system } = useServices();
  const navigation = useNavigation();
  const rootRoute = useRoute();
  useEffect(() => {
    logError(error);
    system.hideSplashScreen();
  }, [error, logError, system]);

  // The boundary's `retry` would reopen the link that started the app, and with it the screen that failed.
  function restartAtHome(): void {
    navigation.dispatch(CommonActions.reset({ routes: [{ name: rootRoute.name }] }));
  }

  return (
    <FailureScreen
      icon="triangleAlert"
      title="Something went wrong"
      message="Everything you saved is safe on this phone."
    >
      <Button label="Try again" onPress={restartAtHome} />
    </FailureScreen>
  );
}
