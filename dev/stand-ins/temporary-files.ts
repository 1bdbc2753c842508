const fileNamesByUrl = new Map<string, string>();

/** Returns an object URL for `blob`, and revokes the earlier ones. */
export function createTemporaryFile(fileName: string, blob: Blob): string {
  for (const earlierUrl of fileNamesByUrl.keys()) URL.revokeObjectURL(earlierUrl);
  fileNamesByUrl.clear();
  const url = URL.createObjectURL(blob);
  fileNamesByUrl.set(url, fileName);
  return url;
}

export async function downloadTemporaryFile(url: string): Promise<void> {
  const fileName = fileNamesByUrl.get(url);
  if (fileName === undefined) throw new Error(`No temporary file has url "${url}"`);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
