import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileType, Sharing } from '../sharing';

/** Android reads `mimeType`, and iOS reads `UTI`. */
const OPTIONS_BY_FILE_TYPE: Record<SharedFileType, SharingOptions> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export function createDeviceSharing(): Sharing {
  return { shareFile: (fileUri, fileType) => shareAsync(fileUri, OPTIONS_BY_FILE_TYPE[fileType]) };
}
