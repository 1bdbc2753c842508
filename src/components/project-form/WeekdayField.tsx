import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { formatWeekdayName } from '@/domain/date-format';
import { listWeekdaysFrom } from '@/domain/local-date';
import { toggleWeekday } from '@/domain/project-form';
import { useAppState } from '@/hooks/use-app';
import { createStylesHook, RADII, TOUCH_TARGET_SIZE } from '@/theme';

import type { FormSectionProps } from './form-section';

export function WeekdayField({ values, errors, onChange }: FormSectionProps): ReactElement {
  const styles = useStyles();
  const weekStart = useAppState((state) => state.settings.weekStart);
  return (
    <Field label="Writing days" hint="tap a day to take it off" error={errors.writingWeekdays}>
      <View role="group" aria-label="Writing days" style={styles.row}>
        {listWeekdaysFrom(weekStart).map((weekday) => {
          const name = formatWeekdayName(weekday);
          const isChecked = values.writingWeekdays.includes(weekday);
          return (
            <SpringPressable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isChecked}
              haptic="selection"
              hitSlop={4}
              onPress={() => onChange({ writingWeekdays: toggleWeekday(values.writingWeekdays, weekday) })}
              style={[styles.day, isChecked && styles.checkedDay]}
            >
              <AppText
                variant="bodyStrong"
                color={isChecked ? 'textInverse' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {name.charAt(0)}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  day: {
    flex: 1,
    maxWidth: TOUCH_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedDay: { borderColor: colors.text, backgroundColor: colors.text },
}));
