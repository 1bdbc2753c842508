import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { createStylesHook, SCREEN_GUTTER, SPACING } from '@/theme';

import { AppText } from './AppText';
import { useIsSheetCovered, useSheet } from './sheet-context';

interface SheetContentProps {
  title: string;
  /** Muted text beside the title, such as the project's name. */
  caption?: string;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
}

export function SheetContent({
  title,
  caption,
  footer,
  children,
}: PropsWithChildren<SheetContentProps>): ReactElement {
  const styles = useStyles();
  const { sheetId, requestClose } = useSheet();
  const isCovered = useIsSheetCovered(sheetId);
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollProps = useFocusedInputScroll(scrollViewRef, () => contentRef.current, footerHeight);

  // The library sizes the sheet by the scroll content, so the footer overlays that content's bottom padding.
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={isCovered}
      // A flattened view has no native parent view to receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={requestClose}
      style={styles.container}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {caption !== undefined && (
              <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.caption}>
                {caption}
              </AppText>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomPadding }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flexShrink: 1 },
  caption: { flex: 1, textAlign: 'right' },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    backgroundColor: colors.surface,
  },
}));
