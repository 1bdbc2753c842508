import type { ClockOverride } from './preview-controls';

const STORAGE_KEY = 'preview-settings';

/** The state of the controls that persists across reloads. */
interface PreviewSettings {
  clockOverride: ClockOverride | null;
  deniedPermissions: { photos: boolean; notifications: boolean };
  shouldFailNextLoad: boolean;
}

const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  clockOverride: null,
  deniedPermissions: { photos: false, notifications: false },
  shouldFailNextLoad: false,
};

export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_PREVIEW_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updatePreviewSettings(update: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewSettings(), ...update }));
}
