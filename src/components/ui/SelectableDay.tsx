import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatFullDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/local-date';
import { createStylesHook, RADII } from '@/theme';

import { AppText } from './AppText';

interface SelectableDayProps {
  date: LocalDate;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  /** Tints a date between the two ends of a selected range. */
  isInRange: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A `MonthGrid` cell for choosing a date. */
export function SelectableDay({
  date,
  isToday,
  isSelected,
  isDisabled,
  isInRange,
  onSelect,
}: SelectableDayProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={formatFullDate(date)}
      accessibilityHint={isToday ? 'Today' : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.day,
            isInRange && styles.inRange,
            isToday && styles.today,
            pressed && styles.pressed,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant={isSelected || isToday ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  day: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  inRange: { backgroundColor: colors.accentTint },
  today: { borderWidth: 1.5, borderColor: colors.accentGraphic },
  pressed: { backgroundColor: colors.fill },
  selected: { borderWidth: 0, backgroundColor: colors.accent },
}));
