import type { PhotoLibrary } from '@/services/photo-library';

import { createFailureInjector, type FailureInjector } from './failure-injector';

export interface FakePhotoLibrary extends PhotoLibrary {
  permissionRequestCount: number;
  savedImageUris: string[];
  denyPermission(): void;
  grantPermission(): void;
  failNext: FailureInjector<keyof PhotoLibrary>['failNext'];
}

/** Grants the permission unless `denyPermission` was called. */
export function createFakePhotoLibrary(): FakePhotoLibrary {
  const { failNext, throwIfInjected } = createFailureInjector<keyof PhotoLibrary>();
  let isGranted = true;
  const photoLibrary: FakePhotoLibrary = {
    permissionRequestCount: 0,
    savedImageUris: [],
    denyPermission: () => void (isGranted = false),
    grantPermission: () => void (isGranted = true),
    failNext,
    async requestPermission() {
      throwIfInjected('requestPermission');
      photoLibrary.permissionRequestCount += 1;
      return isGranted;
    },
    async saveImage(fileUri) {
      throwIfInjected('saveImage');
      if (!isGranted) throw new Error('saveImage was called without permission');
      photoLibrary.savedImageUris.push(fileUri);
    },
  };
  return photoLibrary;
}
