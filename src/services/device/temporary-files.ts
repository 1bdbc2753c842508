import { Directory, File, Paths } from 'expo-file-system';

import { generateId } from './generate-id';

/** A share target can still be reading a file after the share sheet closes. */
const RETENTION_MS = 60 * 60 * 1000;

/** In code points. At 4 bytes each, this leaves room for an extension within the 255-byte limit. */
const MAX_BASE_NAME_LENGTH = 60;

/** Characters that are reserved in file names or in file URIs. */
const RESERVED_CHARACTERS = /[\s\u0000-\u001f\u007f/\\:*?"<>|#%[\]{}^`]+/g;

function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  return (Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Inkpace') + extension;
}

/** The name of each entry starts with its creation time in epoch milliseconds. */
function deleteExpiredEntries(rootDirectory: Directory): void {
  for (const entry of rootDirectory.list()) {
    // The absolute value covers entries created before the clock was set back.
    if (Math.abs(Date.now() - parseInt(entry.name, 10)) > RETENTION_MS) entry.delete();
  }
}

/** Returns a file, not yet written, in a new cache directory of its own. Deletes expired temporary files. */
export function createTemporaryFile(fileName: string): File {
  const rootDirectory = new Directory(Paths.cache, 'temporary');
  const directory = new Directory(rootDirectory, `${Date.now()}-${generateId()}`);
  directory.create({ intermediates: true });
  deleteExpiredEntries(rootDirectory);
  return new File(directory, sanitizeFileName(fileName));
}
