export type SharedFileType = 'png' | 'json' | 'csv';

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, whether the user shared or cancelled. */
  shareFile(fileUri: string, fileType: SharedFileType): Promise<void>;
}
