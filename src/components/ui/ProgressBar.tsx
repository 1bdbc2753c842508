import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSweep } from '@/hooks/use-sweep';
import { createStylesHook, RADII } from '@/theme';

interface ProgressBarProps {
  /** 0..1. */
  fraction: number;
  isComplete?: boolean;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, isComplete = false, height = 6 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const animatedFraction = useSweep(fraction);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View style={[styles.track, { height }]}>
      <Animated.View style={[styles.bar, isComplete && styles.completeBar, animatedStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accentGraphic },
  completeBar: { backgroundColor: colors.successText },
}));
