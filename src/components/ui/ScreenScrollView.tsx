import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/theme';

/** Leaves room for a field's error under the focused input. */
const FOCUSED_INPUT_MARGIN = 48;

export interface ScrollHandle {
  scrollToOffset: (offset: number) => void;
}

/** The scrolling body of a screen. When the keyboard shrinks it, it scrolls the focused input back into view. */
export function ScreenScrollView({
  ref,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollHandle> }): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  function scrollToOffset(offset: number): void {
    scrollViewRef.current?.scrollTo({ y: offset });
  }
  useImperativeHandle(ref, () => ({ scrollToOffset }));

  function revealFocusedInput(viewportHeight: number): void {
    const hasShrunk = viewportHeight < viewportHeightRef.current;
    viewportHeightRef.current = viewportHeight;
    const scrollViewElement = scrollViewRef.current?.getNativeScrollRef();
    if (!hasShrunk || !scrollViewElement) return;

    // The position is relative to the scroll content; an input outside it, as in a sheet, is not measured.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollViewElement,
      (_left, top, _width, height) => {
        const minOffset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
        if (minOffset > scrollOffsetRef.current) scrollToOffset(Math.min(minOffset, top));
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      scrollEventThrottle={100}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => revealFocusedInput(event.nativeEvent.layout.height)}
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_GUTTER },
});
