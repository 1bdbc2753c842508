import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/local-date';

import { SelectionCalendar } from './SelectionCalendar';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export interface DateSelectionProps {
  title: string;
  value: LocalDate | null;
  minDate: LocalDate;
  maxDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

interface DateSheetProps extends DateSelectionProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet that selects one date and closes. */
export function DateSheet({
  isOpen,
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title}>
        <SelectionCalendar
          selectedRange={value === null ? null : { startDate: value, endDate: value }}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={(date) => {
            onSelect(date);
            onClose();
          }}
        />
      </SheetContent>
    </Sheet>
  );
}
