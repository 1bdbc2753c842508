import type { HapticKind, Haptics } from '@/services/haptics';

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, play: (kind) => void playedKinds.push(kind) };
}
