import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useFieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { addTimeOff, formatTimeOffRange, formatRangeLength, sortTimeOff } from '@/domain/time-off';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

import { DateRangeForm } from './DateRangeForm';

function TimeOffRow({ range, onRemove }: { range: DateRange; onRemove: () => void }): ReactElement {
  const fieldStyles = useFieldStyles();
  const rangeText = formatTimeOffRange(range, useToday());
  return (
    <View style={fieldStyles.box}>
      <Icon name="calendarOff" size={17} color="textMuted" />
      <View accessible style={styles.rowText}>
        <AppText variant="input">{rangeText}</AppText>
        <AppText variant="secondary" color="textMuted">
          {formatRangeLength(range)}
        </AppText>
      </View>
      <View style={styles.removeButton}>
        <IconButton icon="x" label={`Remove ${rangeText}`} hasOutline={false} onPress={onRemove} />
      </View>
    </View>
  );
}

interface TimeOffEditorProps {
  timeOff: readonly DateRange[];
  /** The bounds of a new range. */
  minDate: LocalDate;
  maxDate: LocalDate;
  error: string | undefined;
  onChange: (timeOff: readonly DateRange[]) => void;
}

/** Lists, removes and adds ranges of time off. The caller holds and saves them. */
export function TimeOffEditor({
  timeOff,
  minDate,
  maxDate,
  error,
  onChange,
}: TimeOffEditorProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addRange(range: DateRange): void {
    onChange(addTimeOff(timeOff, range));
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.editor}>
      {sortTimeOff(timeOff).map((range, index) => (
        <TimeOffRow
          key={index}
          range={range}
          onRemove={() => onChange(timeOff.filter((otherRange) => otherRange !== range))}
        />
      ))}
      <ErrorText message={error} />
      <Button
        label="Add time off"
        icon="plus"
        variant="secondary"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <DateRangeForm minDate={minDate} maxDate={maxDate} onAdd={addRange} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  removeButton: { marginRight: -SPACING.md },
  rowText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
