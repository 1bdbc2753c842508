import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files, PickedFile } from '../files';
import { createTemporaryFile } from './temporary-files';

function openDocumentDirectory(): Directory {
  // A subdirectory, because `Paths.document` also holds the database and the Android widget state.
  const directory = new Directory(Paths.document, 'documents');
  directory.create({ idempotent: true });
  return directory;
}

async function pickFile(): Promise<PickedFile | null> {
  // Android providers label CSV and JSON files inconsistently, so the picker accepts every type.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;

  // The picker never deletes its cache copy. As a temporary file, the copy expires.
  const file = createTemporaryFile('picked-file');
  await new File(asset.uri).move(file);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export function createDeviceFiles(): Files {
  return {
    pickFile,
    async writeTemporaryFile(fileName, text) {
      const file = createTemporaryFile(fileName);
      file.write(text);
      return file.uri;
    },
    listDocuments: async () =>
      openDocumentDirectory()
        .list()
        .map(({ name }) => name),
    readDocument: async (fileName) => new File(openDocumentDirectory(), fileName).text(),
    async writeDocument(fileName, text) {
      // `File.write` is not atomic. Both steps are synchronous, so two calls never share the staging file.
      const stagingFile = new File(Paths.document, 'document.tmp');
      stagingFile.write(text);
      stagingFile.moveSync(new File(openDocumentDirectory(), fileName), { overwrite: true });
    },
    async deleteDocument(fileName) {
      const file = new File(openDocumentDirectory(), fileName);
      if (file.exists) file.delete();
    },
  };
}
