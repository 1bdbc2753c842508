import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayState } from '@/hooks/use-app';
import { useLastDefined } from '@/hooks/use-last-defined';
import { SPACING } from '@/theme';

import { DiscardDialog } from './ConfirmDialog';
import { SheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetGrabber } from './SheetChrome';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** A component that renders `SheetContent`. It mounts on each opening; keep form state inside it. */
  children: ReactNode;
}

/** The app's only bottom sheet. It handles the keyboard, the insets and Android's Back. */
export function Sheet(sheetProps: SheetProps): ReactElement | null {
  const { isOpen } = sheetProps;
  // The library cannot present a modal that is still closing, so each opening mounts a new one.
  const [{ openingCount, wasOpen }, setHistory] = useState({ openingCount: 0, wasOpen: false });
  if (isOpen !== wasOpen) setHistory({ openingCount: openingCount + Number(isOpen), wasOpen: isOpen });
  const [dismissedCount, setDismissedCount] = useState(0);
  const markDismissed = useCallback(
    () => setDismissedCount((count) => Math.max(count, openingCount)),
    [openingCount],
  );

  if (dismissedCount === openingCount) return null;
  return <SheetModal key={openingCount} {...sheetProps} onDismissed={markDismissed} />;
}

interface SheetModalProps extends SheetProps {
  /** Called after the closing animation. */
  onDismissed: () => void;
}

function SheetModal({ isOpen, onClose, onDismissed, children }: SheetModalProps): ReactElement {
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const registerOpenSheet = useOverlayState((state) => state.registerOpenSheet);
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A save renders the new data just before it closes the sheet. Deferring skips that render,
  // so that the closing form does not validate its input against its own result.
  const content = useLastDefined(useDeferredValue(isOpen ? children : undefined));

  // The library needs stable callbacks, and calls them after closing, when a later opening may own `onClose`.
  const openStateRef = useRef<{ onClose: () => void; hasOpened: boolean; hasUnsavedInput: boolean }>(null);
  useLayoutEffect(() => {
    if (isOpen) openStateRef.current = { onClose, hasOpened, hasUnsavedInput };
    return () => {
      openStateRef.current = null;
    };
  });
  const closeSheet = useCallback(() => openStateRef.current?.onClose(), []);
  const requestClose = useCallback(
    () => (openStateRef.current?.hasUnsavedInput ? setIsConfirmingDiscard(true) : closeSheet()),
    [closeSheet],
  );

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    modalRef.current?.present();
    const unregisterSheet = registerOpenSheet(sheetId);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      unregisterSheet();
      Keyboard.dismiss();
    };
  }, [isOpen, sheetId, registerOpenSheet, requestClose]);

  // The library ignores `dismiss` before its first layout, so it is repeated when the opening finishes.
  useEffect(() => {
    if (!isOpen) modalRef.current?.dismiss();
  }, [isOpen, hasOpened]);

  // Without `dismiss`, a modal that unmounts before opening or after closing leaves its content in the portal.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    return () => modal?.dismiss();
  }, []);

  // A link from a widget or a reminder can replace the screen under an open sheet.
  useEffect(() => {
    if (!isScreenFocused) closeSheet();
  }, [isScreenFocused, closeSheet]);

  const handleChange = useCallback((index: number) => index >= 0 && setHasOpened(true), []);
  const handleDismiss = useCallback(() => {
    closeSheet();
    onDismissed();
  }, [closeSheet, onDismissed]);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...backdropProps}
        sheetId={sheetId}
        // The second tap of a double tap on the opening button lands on the backdrop.
        onPress={() => openStateRef.current?.hasOpened && requestClose()}
      />
    ),
    [sheetId, requestClose],
  );
  const contextValue = useMemo(
    () => ({ sheetId, hasOpened, requestClose, setHasUnsavedInput }),
    [sheetId, hasOpened, requestClose],
  );

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={!hasUnsavedInput}
        enableBlurKeyboardOnGesture
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetGrabber}
        onChange={handleChange}
        onDismiss={handleDismiss}
      >
        <SheetContext value={contextValue}>{content}</SheetContext>
      </BottomSheetModal>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
        onDiscard={() => {
          setIsConfirmingDiscard(false);
          closeSheet();
        }}
      />
    </>
  );
}
