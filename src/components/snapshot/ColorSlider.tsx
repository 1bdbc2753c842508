import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { clampNumber } from '@/domain/number-range';
import { createStylesHook, RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const THUMB_SIZE = 26;
/** A touch that first covers this distance horizontally moves the thumb; vertically, it scrolls the controls. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ColorSliderProps {
  label: string;
  /** From 0 to `maxValue`. */
  value: number;
  maxValue: number;
  /** The change for one screen reader action. */
  step: number;
  unitName: string;
  getColorAt: (value: number) => string;
  onChange: (value: number) => void;
}

export function ColorSlider({
  label,
  value,
  maxValue,
  step,
  unitName,
  getColorAt,
  onChange,
}: ColorSliderProps): ReactElement {
  const styles = useStyles();
  const [travelWidth, setTravelWidth] = useState(1);
  const roundedValue = Math.round(value);

  function changeValue(rawValue: number): void {
    onChange(clampNumber(Math.round(rawValue), 0, maxValue));
  }

  function moveThumb({ x }: { x: number }): void {
    changeValue(((x - THUMB_SIZE / 2) / travelWidth) * maxValue);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveThumb)
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveThumb),
  );
  // Seven stops include each primary and secondary hue.
  const getStopColor = (stopIndex: number): string => getColorAt((stopIndex * maxValue) / 6);

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="secondary"
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maxValue}
          aria-valuenow={roundedValue}
          aria-valuetext={`${roundedValue} ${unitName}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            changeValue(value + (actionName === 'increment' ? step : -step))
          }
          onLayout={(event) => setTravelWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
          style={styles.target}
        >
          <LinearGradient
            colors={[getStopColor(0), getStopColor(1), ...[2, 3, 4, 5, 6].map(getStopColor)]}
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={styles.track}
          />
          <View
            style={[
              styles.thumb,
              { left: (value / maxValue) * travelWidth, backgroundColor: getColorAt(value) },
            ]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { width: 80 },
  target: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 14, borderRadius: RADII.pill },
  thumb: {
    position: 'absolute',
    top: (TOUCH_TARGET_SIZE - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.text,
    boxShadow: SHADOWS.card,
  },
}));
