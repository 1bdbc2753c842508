import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { buildImageFileName } from '@/domain/snapshot/content';
import { IMAGE_SIZES } from '@/domain/snapshot/layout';
import { useServices, useShowToast, useToday } from '@/hooks/use-app';
import { useSubmit, type Submission } from '@/hooks/use-submit';

import type { CardModel } from './SnapshotCard';

export interface SnapshotExport {
  shareSubmission: Submission<[]>;
  saveSubmission: Submission<[]>;
  /** Whether the latest action was a save for which the photo permission was denied. */
  isPermissionDenied: boolean;
  openSettings: () => void;
}

/** `exportCardRef` is the view of the `ExportCard` that displays `card`. */
export function useSnapshotExport(card: CardModel, exportCardRef: RefObject<View | null>): SnapshotExport {
  const { imageCapture, sharing, photoLibrary, system } = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function captureCard(): Promise<string> {
    if (!exportCardRef.current) throw new Error('exportCardRef is not attached to a view');
    const { width, height } = IMAGE_SIZES[card.format];
    return imageCapture.capturePng(exportCardRef.current, {
      pixelWidth: width,
      pixelHeight: height,
      fileName: buildImageFileName(card.content, today),
    });
  }

  const shareSubmission = useSubmit(
    async () => {
      setIsPermissionDenied(false);
      await sharing.shareFile(await captureCard(), 'png');
    },
    { showsErrorToast: true, failureMessage: "Couldn't share the image, try again" },
  );

  const saveSubmission = useSubmit(
    async () => {
      const isGranted = await photoLibrary.requestPermission();
      setIsPermissionDenied(!isGranted);
      if (!isGranted) return;
      await photoLibrary.saveImage(await captureCard());
      showToast({ message: 'Saved to your photos' });
    },
    { showsErrorToast: true, failureMessage: "Couldn't save the image, try again" },
  );

  const { submit: openSettings } = useSubmit(
    async () => {
      await system.openSettings();
      setIsPermissionDenied(false);
    },
    { showsErrorToast: true, failureMessage: "Couldn't open settings" },
  );

  return { shareSubmission, saveSubmission, isPermissionDenied, openSettings };
}
