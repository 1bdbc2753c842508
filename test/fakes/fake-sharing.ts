import type { SharedFileType, Sharing } from '@/services/sharing';

import { createFailureInjector, type FailureInjector } from './failure-injector';

export interface FakeSharing extends Sharing {
  sharedFiles: { fileUri: string; fileType: SharedFileType }[];
  failNext: FailureInjector<keyof Sharing>['failNext'];
}

export function createFakeSharing(): FakeSharing {
  const { failNext, throwIfInjected } = createFailureInjector<keyof Sharing>();
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    failNext,
    async shareFile(fileUri, fileType) {
      throwIfInjected('shareFile');
      sharedFiles.push({ fileUri, fileType });
    },
  };
}
