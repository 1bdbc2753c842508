import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'error';
  /** Adds an Undo button. The toast reports a rejection of the promise. */
  undo?: () => Promise<unknown>;
}

export interface ToastState extends ToastOptions {
  id: number;
}

/** The state of everything that is drawn above the screens. */
export interface OverlayState {
  toast: ToastState | null;
  /** In opening order, so the last one is on top. */
  openSheetIds: readonly string[];
  isCelebrating: boolean;
  /** Replaces the visible toast, so that Undo always refers to the latest action. */
  showToast: (options: ToastOptions) => void;
  dismissToast: (toastId: number) => void;
  /** Lists a sheet as open until the returned function is called. Dismisses the toast, which would cover its buttons. */
  registerOpenSheet: (sheetId: string) => () => void;
  setCelebrating: (isCelebrating: boolean) => void;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let lastToastId = 0;
  return createStore<OverlayState>((set) => ({
    toast: null,
    openSheetIds: [],
    isCelebrating: false,
    showToast: (options) => {
      lastToastId += 1;
      set({ toast: { ...options, id: lastToastId } });
    },
    dismissToast: (toastId) => set(({ toast }) => ({ toast: toast?.id === toastId ? null : toast })),
    registerOpenSheet: (sheetId) => {
      set(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId], toast: null }));
      return () => set(({ openSheetIds }) => ({ openSheetIds: openSheetIds.filter((id) => id !== sheetId) }));
    },
    setCelebrating: (isCelebrating) => set({ isCelebrating }),
  }));
}
