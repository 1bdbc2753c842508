import type { StoredData } from '@/domain/entities';

import type { ClockOverride, PreviewControls, PreviewPermission } from '../stand-ins/preview-controls';

export interface PreviewSeed {
  data: StoredData;
  clockOverride: ClockOverride;
  deniedPermissions: readonly PreviewPermission[];
}

declare global {
  interface Window {
    /** Set in the window that runs the app, for the control panel and for Playwright. */
    previewControls: PreviewControls;
    /** Defined by Playwright. A seed replaces the stored state before the app starts; null keeps it. */
    takePreviewSeed?: () => Promise<PreviewSeed | null>;
  }
}
