import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { describeDay, getDayStatus, type DayStatus } from '@/domain/calendar-day';
import { formatFullDate } from '@/domain/date-format';
import type { DailyHistoryEntry } from '@/domain/history';
import type { LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';
import { createStylesHook, type ColorTokens } from '@/theme';

import { Legend, LegendItem } from './Legend';

const ICON_SIZE = 11;

interface StatusAppearance {
  /** The opacity of the accent fill. */
  shade?: number;
  tile?: 'filledTile' | 'dashedTile';
  icon?: IconName;
  color: keyof ColorTokens;
}

const STATUS_APPEARANCES: Record<DayStatus, StatusAppearance> = {
  empty: { color: 'textMuted' },
  dayOff: { icon: 'coffee', color: 'textMuted' },
  missed: { tile: 'dashedTile', color: 'textMuted' },
  cut: { tile: 'filledTile', icon: 'scissors', color: 'text' },
  belowHalfGoal: { shade: 0.2, color: 'text' },
  belowGoal: { shade: 0.45, color: 'text' },
  goalMet: { shade: 1, icon: 'check', color: 'onAccent' },
  noGoal: { shade: 0.45, color: 'text' },
  loggedDayOff: { shade: 0.45, icon: 'coffee', color: 'text' },
};

const LEGEND_LABELS: readonly (readonly [DayStatus, string])[] = [
  ['goalMet', 'Goal met'],
  ['belowGoal', 'Some words'],
  ['missed', 'Missed'],
  ['cut', 'Cut'],
  ['dayOff', 'Day off'],
];

/** Fills its parent. Without `dayOfMonth` it is a legend swatch. */
function DayTile(props: { status: DayStatus; dayOfMonth?: number; isToday?: boolean }): ReactElement {
  const { status, dayOfMonth, isToday = false } = props;
  const styles = useStyles();
  const { shade, tile, icon, color } = STATUS_APPEARANCES[status];
  const cornerStyle = dayOfMonth === undefined ? styles.swatchCorners : styles.dayCorners;
  return (
    <View style={[styles.tile, cornerStyle, tile && styles[tile]]}>
      {shade !== undefined && <View style={[styles.shade, cornerStyle, { opacity: shade }]} />}
      {dayOfMonth !== undefined && (
        <AppText
          variant={isToday || shade ? 'secondaryStrong' : 'secondary'}
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth}
        </AppText>
      )}
      <View style={styles.icon}>{icon && <Icon name={icon} size={ICON_SIZE} color={color} />}</View>
    </View>
  );
}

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
      <DayTile status={getDayStatus(day, today)} dayOfMonth={Number(date.slice(8))} isToday={isToday} />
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
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dayCorners: { borderRadius: 9.5 },
  swatchCorners: { borderRadius: 5 },
  filledTile: { backgroundColor: colors.border },
  dashedTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.accent },
  icon: { height: ICON_SIZE },
  swatch: { width: 16, height: 16 },
}));
