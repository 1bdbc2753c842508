import { ValidationError } from '@/domain/validation-error';
import type { PickedFile } from '@/services/files';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/**
 * Decodes `file` as UTF-8 and strips a byte order mark.
 * Throws `ValidationError` for another encoding and, before reading, if `byteCount` exceeds `MAX_FILE_BYTES`.
 */
export async function readTextFile(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new ValidationError(
      `This file is over ${MAX_FILE_MEGABYTES} MB, the most that Inkpace can import.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ValidationError(
      "This file isn't UTF-8 text. Open it in the app that made it, choose Save As, and pick UTF-8 " +
        '(“CSV UTF-8” in Excel).',
    );
  }
}
