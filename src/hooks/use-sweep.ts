import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION } from '@/theme';

/** Returns a shared value that starts at `targetValue` and eases from its old value after each change. */
export function useSweep(targetValue: number): SharedValue<number> {
  const value = useSharedValue(targetValue);
  useEffect(() => {
    value.set(
      withTiming(targetValue, { duration: MOTION.sweepDurationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [targetValue, value]);
  return value;
}
