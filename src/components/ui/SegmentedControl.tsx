import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

export interface LabeledOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly LabeledOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth: `${Math.floor(80 / options.length)}%` }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.card },
  label: { fontSize: 14 },
}));
