import type { Files, PickedFile } from '@/services/files';

import { createFailureInjector, type FailureInjector } from './failure-injector';

type FileOperation = keyof Files | 'readBytes';

export interface FakeFiles extends Files {
  /** Text by URI. */
  temporaryFiles: Map<string, string>;
  /** Text by file name. */
  documents: Map<string, string>;
  pickedFileReadCount: number;
  /** Sets the result of the next `pickFile`, which is otherwise a cancel. `byteCount` overrides the size. */
  setNextPickedFile(name: string, content: string | Uint8Array, byteCount?: number): void;
  failNext: FailureInjector<FileOperation>['failNext'];
}

export function createFakeFiles(): FakeFiles {
  const { failNext, throwIfInjected } = createFailureInjector<FileOperation>();
  let nextPickedFile: PickedFile | null = null;

  const files: FakeFiles = {
    temporaryFiles: new Map(),
    documents: new Map(),
    pickedFileReadCount: 0,
    failNext,
    setNextPickedFile(name, content, byteCount) {
      const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
      nextPickedFile = {
        name,
        byteCount: byteCount ?? bytes.length,
        async readBytes() {
          throwIfInjected('readBytes');
          files.pickedFileReadCount += 1;
          return bytes;
        },
      };
    },
    async pickFile() {
      throwIfInjected('pickFile');
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return pickedFile;
    },
    async writeTemporaryFile(fileName, text) {
      throwIfInjected('writeTemporaryFile');
      const fileUri = `file:///temporary/${fileName}`;
      files.temporaryFiles.set(fileUri, text);
      return fileUri;
    },
    async listDocuments() {
      throwIfInjected('listDocuments');
      return [...files.documents.keys()];
    },
    async readDocument(fileName) {
      throwIfInjected('readDocument');
      const text = files.documents.get(fileName);
      if (text === undefined) throw new Error(`No document has fileName "${fileName}"`);
      return text;
    },
    async writeDocument(fileName, text) {
      throwIfInjected('writeDocument');
      files.documents.set(fileName, text);
    },
    async deleteDocument(fileName) {
      throwIfInjected('deleteDocument');
      files.documents.delete(fileName);
    },
  };
  return files;
}
