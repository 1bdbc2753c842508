import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { formatReminderTime, shiftReminderTime } from '@/domain/reminder-time';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStylesHook, RADII, SPACING } from '@/theme';

const PRESET_OPTIONS = ['08:00', '12:00', '19:00', '22:00'].map((value) => ({
  value,
  label: formatReminderTime(value),
}));

const STEPS = [
  { minuteCount: 60, label: '1 hour', unit: 'hour' },
  { minuteCount: 5, label: '5 minutes', unit: 'min' },
];

interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const styles = useStyles();
  const timeText = formatReminderTime(value);
  useAnnouncement(timeText);
  return (
    <View style={styles.picker}>
      <AppText variant="display" maxFontSizeMultiplier={1.4} isCentered isTabular>
        {timeText}
      </AppText>
      <View style={styles.steppers}>
        {STEPS.map(({ minuteCount, label, unit }) => (
          <View key={label} style={styles.stepper}>
            {/* The time wraps around midnight, so each stepper reports a direction and has no limit. */}
            <Stepper
              value={0}
              minValue={-1}
              maxValue={1}
              decrementLabel={`${label} earlier`}
              incrementLabel={`${label} later`}
              onChange={(direction) => onChange(shiftReminderTime(value, direction * minuteCount))}
            >
              <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.1} isCentered>
                {unit}
              </AppText>
            </Stepper>
          </View>
        ))}
      </View>
      <SegmentedControl label="Common times" options={PRESET_OPTIONS} value={value} onChange={onChange} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { gap: SPACING.md },
  steppers: { flexDirection: 'row', gap: SPACING.sm },
  stepper: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.fill },
}));
