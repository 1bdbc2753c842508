import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SelectionCalendar } from '@/components/ui/SelectionCalendar';
import { SheetContent } from '@/components/ui/SheetContent';
import type { DateRange } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import {
  formatTimeOffRange,
  formatRangeLength,
  selectRangeDate,
  type RangeSelection,
} from '@/domain/time-off';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToday } from '@/hooks/use-app';

function describeSelection(selection: RangeSelection | null, today: LocalDate): string {
  if (!selection) return 'Tap your first day off.';
  const rangeText = formatTimeOffRange(selection.range, today);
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
      <SelectionCalendar
        selectedRange={range ?? null}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={(date) => setSelection((oldSelection) => selectRangeDate(oldSelection, date))}
      />
    </SheetContent>
  );
}
