import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { SelectableDay } from '@/components/ui/SelectableDay';
import { SheetContent } from '@/components/ui/SheetContent';
import type { DateRange } from '@/domain/entities';
import { clampDate, type LocalDate } from '@/domain/local-date';
import { formatDateRange, formatRangeLength, selectRangeDate, type RangeSelection } from '@/domain/time-off';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

function describeSelection(selection: RangeSelection | null, today: LocalDate): string {
  if (!selection) return 'Tap your first day off.';
  const rangeText = formatDateRange(selection.range, today);
  return selection.isComplete ? rangeText : `${rangeText}, or tap a last day.`;
}

interface DateRangeFormProps {
  minDate: LocalDate;
  maxDate: LocalDate;
  onAdd: (range: DateRange) => void;
}

/** The content of the sheet that selects one range of time off. */
export function DateRangeForm({ minDate, maxDate, onAdd }: DateRangeFormProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(clampDate(today, minDate, maxDate));
  const [selection, setSelection] = useState<RangeSelection | null>(null);
  const range = selection?.range;
  const selectionText = describeSelection(selection, today);
  useAnnouncement(selectionText);

  return (
    <SheetContent
      title="Add time off"
      footer={
        <Button
          label={range ? `Add ${formatRangeLength(range)} off` : 'Add days off'}
          isDisabled={!range}
          onPress={() => range && onAdd(range)}
        />
      }
    >
      <AppText color="textMuted">{selectionText}</AppText>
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
              isSelected={date === range?.startDate || date === range?.endDate}
              isInRange={range !== undefined && date > range.startDate && date < range.endDate}
              isDisabled={date < minDate || date > maxDate}
              onSelect={() => setSelection((oldSelection) => selectRangeDate(oldSelection, date))}
            />
          )}
        />
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that seven 44-point cells fit a 320-point screen.
  grid: { marginHorizontal: -SPACING.lg + SPACING.xxs },
});
