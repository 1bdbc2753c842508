import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTimers } from './render-app';

/** Records `AppState` listeners from this call on. Returns a function that reports a return to the foreground. */
export function mockAppState(): () => Promise<void> {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return async () => {
    await act(async () => listeners.forEach((listener) => listener('active')));
    await advanceTimers();
  };
}
