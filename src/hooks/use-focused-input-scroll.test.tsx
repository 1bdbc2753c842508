import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useFocusedInputScroll } from './use-focused-input-scroll';

const FOOTER_HEIGHT = 80;

/** Resizes a 500-point viewport around a focused 48-point input, and returns the `scrollTo` mock. */
function resizeViewport({ inputTop, viewportHeight }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, inputTop, 300, 48),
  });
  const scrollTo = jest.fn();
  const { result } = renderHook(() =>
    useFocusedInputScroll({ current: { scrollTo } }, () => ({}), FOOTER_HEIGHT),
  );
  for (const height of [500, viewportHeight])
    result.current.onLayout({ nativeEvent: { layout: { height } } });
  return scrollTo;
}

test('a shrinking viewport scrolls the focused input and the space for its error above the footer', () => {
  expect(resizeViewport({ inputTop: 260, viewportHeight: 300 })).toHaveBeenCalledWith({ y: 136 });
});

test('an input that stays visible causes no scroll', () => {
  expect(resizeViewport({ inputTop: 80, viewportHeight: 300 })).not.toHaveBeenCalled();
});
