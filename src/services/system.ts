import type { Appearance } from '@/domain/entities';

export interface System {
  appVersion: string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Applies `appearance` to native UI, such as the keyboard and the share sheet. */
  setAppearance(appearance: Appearance): void;
  /** Sets the colour of the native root view, which shows during transitions. */
  setBackgroundColor(colorHex: string): void;
  hideSplashScreen(): void;
}
