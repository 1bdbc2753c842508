export interface PhotoLibrary {
  /** Requests add-only access. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  saveImage(fileUri: string): Promise<void>;
}
