import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/**
 * Removes the screens between home and the calling screen when it mounts, so that Back leads home.
 * A link from a widget or a reminder pushes its screen onto whichever stack the running app has.
 */
export function useHomeAsBackTarget(): void {
  const navigation = useNavigation();
  useEffect(() => {
    // The navigator is still applying the link during this commit, and would overwrite an immediate reset.
    const timeoutId = setTimeout(() => {
      const state = navigation.getState();
      if (!state || state.routes.length <= 2 || !navigation.isFocused()) return;
      const routes = [...state.routes.slice(0, 1), ...state.routes.slice(-1)];
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
    }, 0);
    return () => clearTimeout(timeoutId);
  }, [navigation]);
}
