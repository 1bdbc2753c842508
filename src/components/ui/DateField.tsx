import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatFullDate, formatRelativeDate, formatShortDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { DateSheet, type DateSelectionProps } from './DateSheet';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface DateFieldProps
  extends Pick<FieldProps, 'label' | 'error' | 'style'>, Omit<DateSelectionProps, 'title'> {
  icon: IconName;
}

/** A date with its year omits the weekday, so that it fits a half-width field. */
function formatFieldDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatRelativeDate(date, today)
    : formatShortDate(date, today);
}

export function DateField({ label, error, style, icon, ...selectionProps }: DateFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value } = selectionProps;
  return (
    <Field label={label} error={error} style={style}>
      <SpringPressable
        aria-label={`${label}, ${value ? formatFullDate(value) : 'not set'}`}
        accessibilityHint={error ?? 'Opens a calendar'}
        onPress={() => setIsSheetOpen(true)}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}
      >
        <Icon name={icon} size={17} color="textMuted" />
        <AppText variant="body" color={value ? 'text' : 'textMuted'} style={styles.value}>
          {value ? formatFieldDate(value, today) : 'Choose'}
        </AppText>
      </SpringPressable>
      <DateSheet
        {...selectionProps}
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, marginRight: -SPACING.md, paddingVertical: SPACING.sm },
});
