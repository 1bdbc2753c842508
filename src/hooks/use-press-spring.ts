import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { MOTION } from '@/theme';

const PRESSED_OPACITY = 0.85;

interface PressSpring {
  animatedStyle: AnimatedStyle<ViewStyle>;
  onPressIn: () => void;
  onPressOut: () => void;
}

/** Scales and dims a view while it is pressed. With reduced motion it only dims. */
export function usePressSpring(restingOpacity = 1): PressSpring {
  const pressAmount = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : 1 - MOTION.pressScale;
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: restingOpacity * (1 - pressAmount.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressAmount.get() * scaleReduction }],
  }));
  return {
    animatedStyle,
    onPressIn: () => pressAmount.set(withSpring(1, MOTION.pressSpring)),
    onPressOut: () => pressAmount.set(withSpring(0, MOTION.pressSpring)),
  };
}
