import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '@/domain/entities';
import { clampDate, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

import { MonthGrid } from './MonthGrid';
import { SelectableDay } from './SelectableDay';

interface SelectionCalendarProps {
  /** A single date is a range that starts and ends on it. */
  selectedRange: DateRange | null;
  minDate: LocalDate;
  maxDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A calendar for choosing dates in a sheet. It opens on the month of the selection, or of today. */
export function SelectionCalendar({
  selectedRange,
  minDate,
  maxDate,
  onSelect,
}: SelectionCalendarProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(clampDate(selectedRange?.startDate ?? today, minDate, maxDate));
  return (
    <View style={styles.grid}>
      <MonthGrid
        month={month}
        minDate={minDate}
        maxDate={maxDate}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <SelectableDay
            date={date}
            isToday={date === today}
            isSelected={date === selectedRange?.startDate || date === selectedRange?.endDate}
            isInRange={
              selectedRange !== null && date > selectedRange.startDate && date < selectedRange.endDate
            }
            isDisabled={date < minDate || date > maxDate}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that seven 44-point cells fit a 320-point screen.
  grid: { marginHorizontal: -SPACING.lg + SPACING.xxs },
});
