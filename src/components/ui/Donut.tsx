import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { clampFraction } from '@/domain/number-range';
import { useSweep } from '@/hooks/use-sweep';
import { PLANNED_ARC_OPACITY, useTheme } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The space outside the main ring that the plan marker occupies. */
const PLAN_MARKER_MARGIN = 12;
const PLAN_MARKER_DOT_RADIUS = 3.5;

interface DonutProps {
  size: number;
  strokeWidth: number;
  /** Clamped to 0..1, as is `plannedFraction`. */
  writtenFraction: number;
  plannedFraction?: number;
  /** Adds a thin outer ring that ends in a dot, so that the plan stays visible when the writer is ahead. */
  hasPlanMarker?: boolean;
  arcColor?: string;
  trackColor?: string;
}

interface ArcProps {
  center: number;
  radius: number;
  strokeWidth: number;
  fraction: number;
  color: string;
  opacity?: number;
}

/** A round cap draws a dot even for an empty arc, so an arc of fraction 0 is transparent. */
function getArcStroke(
  fraction: number,
  circumference: number,
  opacity: number,
): { strokeDashoffset: number; strokeOpacity: number } {
  'worklet';
  return { strokeDashoffset: circumference * (1 - fraction), strokeOpacity: fraction > 0 ? opacity : 0 };
}

function Arc({ center, radius, strokeWidth, fraction, color, opacity = 1 }: ArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  const animatedFraction = useSweep(fraction);
  const animatedProps = useAnimatedProps(() => getArcStroke(animatedFraction.get(), circumference, opacity));
  return (
    <AnimatedCircle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      {...getArcStroke(fraction, circumference, opacity)}
      animatedProps={animatedProps}
    />
  );
}

function PlanMarker({ center, fraction }: Pick<ArcProps, 'center' | 'fraction'>): ReactElement {
  const { colors } = useTheme();
  const radius = center - PLAN_MARKER_DOT_RADIUS - 1;
  const angle = 2 * Math.PI * fraction;
  return (
    <>
      <Arc center={center} radius={radius} strokeWidth={1.5} fraction={fraction} color={colors.textMuted} />
      <Circle
        cx={center + radius * Math.cos(angle)}
        cy={center + radius * Math.sin(angle)}
        r={PLAN_MARKER_DOT_RADIUS}
        fill={colors.text}
      />
    </>
  );
}

/** A progress ring that starts at 12 o'clock, with `children` centred in it. */
export function Donut({
  size,
  strokeWidth,
  writtenFraction,
  plannedFraction = 0,
  hasPlanMarker = false,
  arcColor,
  trackColor,
  children,
}: PropsWithChildren<DonutProps>): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2 - (hasPlanMarker ? PLAN_MARKER_MARGIN : 0);
  const arcProps = { center, radius, strokeWidth, color: arcColor ?? colors.accentGraphic };
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} aria-hidden>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={trackColor ?? colors.fill}
          strokeWidth={strokeWidth}
        />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <Arc {...arcProps} fraction={clampFraction(plannedFraction)} opacity={PLANNED_ARC_OPACITY} />
          <Arc {...arcProps} fraction={clampFraction(writtenFraction)} />
          {hasPlanMarker && <PlanMarker center={center} fraction={clampFraction(plannedFraction)} />}
        </G>
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
