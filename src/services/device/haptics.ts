import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const EFFECTS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createDeviceHaptics(): Haptics {
  return {
    play(kind) {
      EFFECTS_BY_KIND[kind]().catch(() => undefined);
    },
  };
}
