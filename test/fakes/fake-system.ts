import type { Appearance } from '@/domain/entities';
import type { System } from '@/services/system';

export interface FakeSystem extends System {
  openSettingsCount: number;
  appearance: Appearance | null;
  backgroundColor: string | null;
  isSplashScreenVisible: boolean;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    appVersion: '1.0.0',
    openSettingsCount: 0,
    appearance: null,
    backgroundColor: null,
    isSplashScreenVisible: true,
    openSettings: async () => void (system.openSettingsCount += 1),
    setAppearance: (appearance) => void (system.appearance = appearance),
    setBackgroundColor: (colorHex) => void (system.backgroundColor = colorHex),
    hideSplashScreen: () => void (system.isSplashScreenVisible = false),
  };
  return system;
}
