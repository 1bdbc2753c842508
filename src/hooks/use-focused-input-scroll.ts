import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';

/** Leaves room for a field's error under the focused input. */
const FOCUSED_INPUT_MARGIN = 48;

export interface FocusedInputScrollProps {
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: { nativeEvent: NativeScrollEvent }) => void;
}

/**
 * Returns the props that scroll the focused input back into view when the keyboard shrinks a scroll view.
 * `getContentView` returns a view whose origin is that of the content; `bottomInset` is an overlaid footer's height.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  getContentView: () => HostInstance | null | undefined,
  bottomInset = 0,
): FocusedInputScrollProps {
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  return {
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      const viewportHeight = nativeEvent.layout.height;
      const hasShrunk = viewportHeight < viewportHeightRef.current;
      viewportHeightRef.current = viewportHeight;
      const contentView = getContentView();
      if (!hasShrunk || !contentView) return;

      // The callback does not run for an input outside the content, such as one in a sheet above it.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top, _width, height) => {
        const minOffset = top + height + FOCUSED_INPUT_MARGIN + bottomInset - viewportHeight;
        if (minOffset > scrollOffsetRef.current)
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
      });
    },
  };
}
