import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { SnapshotStyle } from '@/domain/entities';
import { createDefaultStyle } from '@/domain/snapshot/style';
import { useAppStore, useServices, useShowToast } from '@/hooks/use-app';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-submit';
import type { ProjectState } from '@/stores/app-state';
import { createSnapshotStyleWriter } from '@/stores/snapshot-style-writer';

export interface StyleEditor {
  style: SnapshotStyle;
  updateStyle: (getUpdatedStyle: (style: SnapshotStyle) => SnapshotStyle) => void;
}

/** Applies each change at once and stores it in the background. */
export function useSnapshotStyle({ project, snapshotStyle }: ProjectState): StyleEditor {
  const store = useAppStore();
  const { logError } = useServices();
  const showToast = useShowToast();
  const [draft, setDraft] = useState<SnapshotStyle | null>(null);
  // State updates are batched, so only a ref has the result of an earlier change in the same frame.
  const draftRef = useRef(draft);
  const style = draft ?? snapshotStyle ?? createDefaultStyle(project.id);

  const writer = useMemo(
    () =>
      createSnapshotStyleWriter(store, (error) => {
        logError(error);
        showToast({ message: SAVE_FAILURE_MESSAGE, kind: 'error' });
      }),
    [store, logError, showToast],
  );

  // Timers stop in the background, where the system can also end the process.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', writer.flushWrite);
    return () => {
      subscription.remove();
      writer.flushWrite();
    };
  }, [writer]);

  return {
    style,
    updateStyle: (getUpdatedStyle) => {
      const updatedStyle = getUpdatedStyle(draftRef.current ?? style);
      draftRef.current = updatedStyle;
      setDraft(updatedStyle);
      writer.scheduleWrite(updatedStyle);
    },
  };
}
