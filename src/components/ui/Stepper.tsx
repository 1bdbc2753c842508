import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  minValue: number;
  maxValue: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

/** Minus and plus buttons around `children`, which displays the value. */
export function Stepper({
  value,
  minValue,
  maxValue,
  decrementLabel,
  incrementLabel,
  onChange,
  children,
}: PropsWithChildren<StepperProps>): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={decrementLabel}
        isDisabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon="plus"
        label={incrementLabel}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1, alignItems: 'center' },
});
