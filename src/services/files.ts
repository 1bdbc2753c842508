export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system file picker. Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes a UTF-8 file for sharing and returns its URI. Deletes expired temporary files. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;

  /** Documents are private files that persist across restarts. */
  listDocuments(): Promise<string[]>;
  readDocument(fileName: string): Promise<string>;
  /** Writes atomically: a failure leaves no partial document. */
  writeDocument(fileName: string, text: string): Promise<void>;
  deleteDocument(fileName: string): Promise<void>;
}
