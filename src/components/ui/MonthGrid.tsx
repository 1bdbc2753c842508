import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatWeekdayName } from '@/domain/date-format';
import {
  addDaysToDate,
  addMonthsToDate,
  clampDate,
  getMonthStartDate,
  getWeekStartDate,
  listWeekdaysFrom,
  type LocalDate,
} from '@/domain/local-date';
import { useAppState } from '@/hooks/use-app';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  /** Any date in the displayed month. */
  month: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onMonthChange: (monthStartDate: LocalDate) => void;
  /** Renders the cell of each date in the month. */
  renderDay: (date: LocalDate) => ReactNode;
  /** Omits a trailing week without dates. A sheet keeps all six, so that its buttons stay in position. */
  hidesEmptyWeeks?: boolean;
}

/** A month as weeks that begin on the week-start setting, with buttons that move by a month and by a year. */
export function MonthGrid({
  month,
  minDate,
  maxDate,
  onMonthChange,
  renderDay,
  hidesEmptyWeeks = false,
}: MonthGridProps): ReactElement {
  const weekStart = useAppState((state) => state.settings.weekStart);
  const weekdays = listWeekdaysFrom(weekStart);
  const monthStartDate = getMonthStartDate(month);
  const firstCellDate = getWeekStartDate(monthStartDate, weekStart);
  const isInMonth = (date: LocalDate): boolean => getMonthStartDate(date) === monthStartDate;
  const weeks = WEEK_INDEXES.map((weekIndex) =>
    weekdays.map((_, dayIndex) => addDaysToDate(firstCellDate, weekIndex * 7 + dayIndex)),
  ).filter((dates) => !hidesEmptyWeeks || dates.some(isInMonth));

  function getJumpProps(monthCount: number): {
    isDisabled: boolean;
    hasOutline: boolean;
    onPress: () => void;
  } {
    const targetMonth = getMonthStartDate(
      clampDate(addMonthsToDate(monthStartDate, monthCount), minDate, maxDate),
    );
    return {
      isDisabled: targetMonth === monthStartDate,
      hasOutline: false,
      onPress: () => onMonthChange(targetMonth),
    };
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="chevronsLeft" label="Previous year" {...getJumpProps(-12)} />
        <IconButton icon="chevronLeft" label="Previous month" {...getJumpProps(-1)} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {formatDate(monthStartDate, 'MMMM yyyy')}
        </AppText>
        <IconButton icon="chevronRight" label="Next month" {...getJumpProps(1)} />
        <IconButton icon="chevronsRight" label="Next year" {...getJumpProps(12)} />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="eyebrow"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatWeekdayName(weekday).slice(0, 3)}
          </AppText>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {isInMonth(date) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  weekday: { flex: 1, paddingVertical: SPACING.sm },
  cell: { flex: 1, height: TOUCH_TARGET_SIZE },
});
