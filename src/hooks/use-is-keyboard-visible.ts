import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits no "will" events.
const EVENT_NAMES = Platform.select({
  ios: { show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const,
  default: { show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const,
});

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(EVENT_NAMES.show, () => setIsVisible(true)),
      Keyboard.addListener(EVENT_NAMES.hide, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
