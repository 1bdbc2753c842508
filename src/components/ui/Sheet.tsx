import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayState } from '@/hooks/use-app';
import { useLastDefined } from '@/hooks/use-last-defined';
import { createStylesHook, RADII, SPACING } from '@/theme';

import { DiscardDialog } from './ConfirmDialog';
import { SheetContext } from './sheet-context';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** A component that renders `SheetContent`. It mounts on each opening; keep form state inside it. */
  children: ReactNode;
}

/** The app's only bottom sheet. It handles the keyboard, the insets and Android's Back. */
export function Sheet({ isOpen, onClose, children }: SheetProps): ReactElement | null {
  // The library cannot present a modal that is still closing, so each opening mounts a new one.
  const [{ openingCount, wasOpen }, setHistory] = useState({ openingCount: 0, wasOpen: false });
  if (isOpen !== wasOpen) setHistory({ openingCount: openingCount + Number(isOpen), wasOpen: isOpen });
  const content = useLastDefined(isOpen ? children : undefined);

  if (openingCount === 0) return null;
  return (
    <SheetModal key={openingCount} isOpen={isOpen} onClose={onClose}>
      {content}
    </SheetModal>
  );
}

function SheetModal({ isOpen, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const registerOpenSheet = useOverlayState((state) => state.registerOpenSheet);
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The library calls back after its closing animation, when a later opening may own `onClose`.
  const onCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onCloseRef.current = isOpen ? onClose : null;
  });
  const closeSheet = useCallback(() => onCloseRef.current?.(), []);
  const requestClose = useCallback(
    () => (hasUnsavedInput ? setIsConfirmingDiscard(true) : closeSheet()),
    [hasUnsavedInput, closeSheet],
  );
  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    modalRef.current?.present();
    const unregisterSheet = registerOpenSheet();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      backSubscription.remove();
      unregisterSheet();
      Keyboard.dismiss();
    };
  }, [isOpen, registerOpenSheet]);

  // The library ignores `dismiss` before its first layout, so it is repeated when the opening finishes.
  useEffect(() => {
    if (!isOpen) modalRef.current?.dismiss();
  }, [isOpen, hasOpened]);

  // A link from a widget or a reminder can replace the screen under an open sheet.
  useEffect(() => {
    if (!isScreenFocused) closeSheet();
  }, [isScreenFocused, closeSheet]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        style={[backdropProps.style, styles.backdrop]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Snapping to index 0 keeps the sheet open; 'none' would also drop `onPress`.
        pressBehavior={hasUnsavedInput ? 0 : 'close'}
        onPress={requestClose}
        accessibilityLabel="Close"
        accessibilityHint="Closes the sheet"
      />
    ),
    [styles, hasUnsavedInput, requestClose],
  );
  const contextValue = useMemo(
    () => ({ hasOpened, requestClose, setHasUnsavedInput }),
    [hasOpened, requestClose],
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
        onChange={(index) => index >= 0 && setHasOpened(true)}
        onDismiss={closeSheet}
      >
        <SheetContext value={contextValue}>{children}</SheetContext>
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

// The library's own background and handle are exposed to screen readers as sliders without a value.
function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetGrabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
    opacity: 0.4,
  },
}));
