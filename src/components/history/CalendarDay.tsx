import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { describeDay, getDayStatus, getGoalFraction, type DayStatus } from '@/domain/calendar-day';
import { formatFullDate } from '@/domain/date-format';
import type { DailyHistoryEntry } from '@/domain/history';
import type { LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';
import { createStylesHook } from '@/theme';

import { DayTile } from './DayTile';
import { Legend, LegendItem } from './Legend';

const LEGEND_LABELS: readonly (readonly [DayStatus, string])[] = [
  ['goalMet', 'Met'],
  ['belowGoal', 'Partial'],
  ['missed', 'Missed'],
  ['cut', 'Cut'],
  ['dayOff', 'Day off'],
];

interface CalendarDayProps {
  date: LocalDate;
  /** Undefined outside the daily history. */
  day: DailyHistoryEntry | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A `MonthGrid` cell, shaded by the day's words against its goal. */
export function CalendarDay({ date, day, isSelected, isDisabled, onSelect }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isToday = date === today;
  return (
    <Pressable
      role="button"
      aria-label={`${isToday ? 'Today, ' : ''}${formatFullDate(date)}: ${describeDay(day, today)}`}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.target,
        isToday && styles.todayTarget,
        isSelected && styles.selectedTarget,
        (pressed || (isDisabled && !day)) && styles.dimmedTarget,
      ]}
    >
      <DayTile
        status={getDayStatus(day, today)}
        goalFraction={getGoalFraction(day) ?? undefined}
        dayOfMonth={Number(date.slice(8))}
      />
    </Pressable>
  );
}

export function CalendarLegend(): ReactElement {
  const styles = useStyles();
  return (
    <Legend>
      {LEGEND_LABELS.map(([status, label]) => (
        <LegendItem key={status} label={label}>
          <View style={styles.swatch}>
            <DayTile status={status} />
          </View>
        </LegendItem>
      ))}
    </Legend>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, padding: 1, borderWidth: 1.5, borderRadius: 12, borderColor: colors.surface },
  todayTarget: { borderColor: colors.accentGraphic },
  selectedTarget: { borderColor: colors.text },
  dimmedTarget: { opacity: 0.45 },
  swatch: { width: 16, height: 16 },
}));
