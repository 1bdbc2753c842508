import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatWeekdayDate } from '@/domain/date-format';
import { formatNumber, formatSignedNumber } from '@/domain/number-format';
import type { InvalidRow } from '@/domain/spreadsheet/history-types';
import type { ClassifiedRow, RowStatus } from '@/domain/spreadsheet/row-classification';
import { useToday } from '@/hooks/use-app';
import { createStylesHook, RADII, SPACING } from '@/theme';

const STATUS_LABELS: Record<RowStatus, string | null> = {
  new: null,
  duplicate: 'Already in this project',
  sameDay: 'This day has other logs',
  beforeStart: 'Before the start date',
};

/** One slice of the card that the virtualized rows form together. */
export function RowFrame({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      {children}
    </View>
  );
}

export function ReadableRowView({
  row,
  isIncluded,
}: {
  row: ClassifiedRow;
  isIncluded: boolean;
}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const color = isIncluded ? 'text' : 'textMuted';
  // An included early row is no longer before the start date, which moves.
  const statusLabel = isIncluded && row.status === 'beforeStart' ? null : STATUS_LABELS[row.status];
  return (
    <>
      <View style={styles.line}>
        <AppText variant="bodyStrong" color={color}>
          {formatWeekdayDate(row.date, today)}
        </AppText>
        <AppText variant="bodyStrong" color={color} isTabular style={!isIncluded && styles.excludedDelta}>
          {formatSignedNumber(row.delta)}
        </AppText>
      </View>
      {row.note !== null && (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {row.note}
        </AppText>
      )}
      {statusLabel !== null && (
        <AppText variant="captionStrong" color={row.status === 'duplicate' ? 'textMuted' : 'accentText'}>
          {isIncluded ? statusLabel : `${statusLabel} · left out`}
        </AppText>
      )}
    </>
  );
}

export function InvalidRowView({ row }: { row: InvalidRow }): ReactElement {
  return (
    <>
      <AppText variant="bodyStrong">{`Line ${formatNumber(row.lineNumber)}`}</AppText>
      <AppText variant="secondary" color="textMuted">
        {row.message}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastFrame: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  excludedDelta: { textDecorationLine: 'line-through' },
}));
