import { createContext, use, useEffect } from 'react';

import { useOverlayState } from '@/hooks/use-app';

interface SheetContextValue {
  sheetId: string;
  /** True once the opening animation has finished. Focusing an input earlier races that animation. */
  hasOpened: boolean;
  /** Closes the sheet, after a confirmation if it has unsaved input. */
  requestClose: () => void;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null);

export function useSheet(): SheetContextValue {
  const contextValue = use(SheetContext);
  if (!contextValue) throw new Error('useSheet was called outside a Sheet');
  return contextValue;
}

/** Makes the enclosing sheet ask for confirmation before the user closes it while `hasUnsavedInput`. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = useSheet();
  useEffect(() => setHasUnsavedInput(hasUnsavedInput), [setHasUnsavedInput, hasUnsavedInput]);
}

/** Returns whether another sheet is open above the sheet `sheetId`. */
export function useIsSheetCovered(sheetId: string): boolean {
  return useOverlayState(({ openSheetIds }) => openSheetIds.slice(0, -1).includes(sheetId));
}
