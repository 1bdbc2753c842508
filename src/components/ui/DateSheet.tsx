import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampDate, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

import { MonthGrid } from './MonthGrid';
import { SelectableDay } from './SelectableDay';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export interface DateSelectionProps {
  title: string;
  value: LocalDate | null;
  minDate: LocalDate;
  maxDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function DateSelection({ title, value, minDate, maxDate, onSelect }: DateSelectionProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(clampDate(value ?? today, minDate, maxDate));
  return (
    <SheetContent title={title}>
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
              isSelected={date === value}
              isDisabled={date < minDate || date > maxDate}
              onSelect={onSelect}
            />
          )}
        />
      </View>
    </SheetContent>
  );
}

/** A sheet that selects one date and closes. */
export function DateSheet({
  isOpen,
  onClose,
  onSelect,
  ...selectionProps
}: DateSelectionProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <DateSelection
        {...selectionProps}
        onSelect={(date) => {
          onSelect(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that seven 44-point cells fit a 320-point screen.
  grid: { marginHorizontal: -SPACING.lg + SPACING.xxs },
});
