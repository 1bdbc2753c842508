import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook, RADII, SPACING } from '@/theme';

import { useIsSheetCovered } from './sheet-context';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  sheetId: string;
  onPress: () => void;
}

/** The library's own tap handler moves the sheet and has no screen reader action, so a Pressable replaces it. */
export function SheetBackdrop({
  sheetId,
  onPress,
  style,
  ...backdropProps
}: SheetBackdropProps): ReactElement {
  const styles = useStyles();
  const isCovered = useIsSheetCovered(sheetId);
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable
        role="button"
        aria-label="Close"
        aria-hidden={isCovered}
        accessibilityHint="Closes the sheet"
        onAccessibilityTap={onPress}
        onPress={onPress}
        style={styles.backdropTarget}
      />
    </BottomSheetBackdrop>
  );
}

// The library's own background and handle are exposed to screen readers as sliders without a value.
export function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

export function SheetGrabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  backdropTarget: { flex: 1 },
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
