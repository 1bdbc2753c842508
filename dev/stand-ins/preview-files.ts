import type { Files, PickedFile } from '@/services/files';

import { runStoreRequest } from './indexed-db';
import { createTemporaryFile } from './temporary-files';

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createPreviewFiles(): Files {
  return {
    pickFile,
    writeTemporaryFile: async (fileName, text) => createTemporaryFile(fileName, new Blob([text])),
    listDocuments: async () =>
      (await runStoreRequest('documents', (store) => store.getAllKeys())).map(String),
    async readDocument(fileName) {
      const text: unknown = await runStoreRequest('documents', (store) => store.get(fileName));
      if (typeof text !== 'string') throw new Error(`No document has fileName "${fileName}"`);
      return text;
    },
    async writeDocument(fileName, text) {
      await runStoreRequest('documents', (store) => store.put(text, fileName));
    },
    deleteDocument: (fileName) => runStoreRequest('documents', (store) => store.delete(fileName)),
  };
}
