import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll, type FocusedInputScrollProps } from '@/hooks/use-focused-input-scroll';
import { SCREEN_GUTTER, SPACING } from '@/theme';

export interface ScrollHandle {
  scrollToOffset: (offset: number) => void;
}

/** The scrolling body of a screen. When the keyboard shrinks it, it scrolls the focused input back into view. */
export function ScreenScrollView({
  ref,
  contentContainerStyle,
  ...scrollViewProps
}: Omit<ScrollViewProps, keyof FocusedInputScrollProps> & { ref?: Ref<ScrollHandle> }): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollProps = useFocusedInputScroll(scrollViewRef, () => scrollViewRef.current?.getNativeScrollRef());
  useImperativeHandle(ref, () => ({
    scrollToOffset: (offset) => scrollViewRef.current?.scrollTo({ y: offset }),
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      scrollEventThrottle={100}
      {...scrollProps}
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
