import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateSheet } from '@/components/ui/DateSheet';
import { formatFullDate, formatShortDate } from '@/domain/date-format';
import { addDaysToDate, type LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';

interface LogDateChipsProps {
  /** Null is today. */
  value: LocalDate | null;
  minDate: LocalDate;
  onChange: (date: LocalDate | null) => void;
}

export function LogDateChips({ value, minDate, onChange }: LogDateChipsProps): ReactElement {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = value ?? today;
  const yesterday = addDaysToDate(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  return (
    <>
      <ChipGroup label="Date">
        <Chip fillsRow label="Today" isSelected={date === today} onPress={() => onChange(null)} />
        {yesterday >= minDate && (
          <Chip
            fillsRow
            label="Yesterday"
            isSelected={date === yesterday}
            onPress={() => onChange(yesterday)}
          />
        )}
        {(yesterday > minDate || isOtherDate) && (
          <Chip
            label={isOtherDate ? formatShortDate(date, today) : 'Another day'}
            accessibilityLabel={isOtherDate ? `Another day, ${formatFullDate(date)}` : 'Another day'}
            icon="calendar"
            fillsRow
            isSelected={isOtherDate}
            onPress={() => setIsCalendarOpen(true)}
          />
        )}
      </ChipGroup>
      <DateSheet
        title="Date of this log"
        isOpen={isCalendarOpen}
        value={date}
        minDate={minDate}
        maxDate={today}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
