export type HapticKind = 'press' | 'selection' | 'success';

export interface Haptics {
  /** Never throws: a device may have no haptic engine. */
  play(kind: HapticKind): void;
}
