import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useOverlayState } from '@/hooks/use-app';
import { CONFETTI_COLORS } from '@/theme';

const DURATION_MS = 2800;
const PARTICLE_INDEXES = Array.from({ length: 48 }, (_, index) => index);

/** Multiples of an irrational `step`, modulo 1, are spread evenly over 0..1 without a random source. */
function getQuasiRandomFraction(index: number, step: number): number {
  return (index * step) % 1;
}

function Particle({
  index,
  elapsedFraction,
}: {
  index: number;
  elapsedFraction: SharedValue<number>;
}): ReactElement {
  const { height } = useWindowDimensions();
  const startOffset = getQuasiRandomFraction(index, Math.SQRT2) * height * 0.7;
  const speed = 1 + getQuasiRandomFraction(index, Math.PI) * 0.4;
  const spinDegrees = (getQuasiRandomFraction(index, Math.E) - 0.5) * 1800;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: elapsedFraction.get() * height * 1.8 * speed - startOffset },
      { translateX: Math.sin(elapsedFraction.get() * 9 + index) * 18 },
      { rotate: `${elapsedFraction.get() * spinDegrees}deg` },
    ],
  }));
  const left = `${getQuasiRandomFraction(index, 0.618) * 100}%` as const;
  return (
    <Animated.View
      style={[
        styles.particle,
        { left, backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        animatedStyle,
      ]}
    />
  );
}

function Particles(): ReactElement {
  const elapsedFraction = useSharedValue(0);
  useEffect(
    () => elapsedFraction.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [elapsedFraction],
  );
  return (
    <View testID="confetti" style={styles.overlay}>
      {PARTICLE_INDEXES.map((index) => (
        <Particle key={index} index={index} elapsedFraction={elapsedFraction} />
      ))}
    </View>
  );
}

/** Plays once when a project is finished. Reduced motion turns it off. */
export function ConfettiOverlay(): ReactElement | null {
  const isCelebrating = useOverlayState((state) => state.isCelebrating);
  const setCelebrating = useOverlayState((state) => state.setCelebrating);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isCelebrating) return;
    const timer = setTimeout(() => setCelebrating(false), DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCelebrating, setCelebrating]);

  return isCelebrating && !isMotionReduced ? <Particles /> : null;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: -20, width: 8, height: 14, borderRadius: 2 },
});
