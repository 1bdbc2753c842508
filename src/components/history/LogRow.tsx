import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatRelativeDate } from '@/domain/date-format';
import { describeLogRow, type LogListRow } from '@/domain/log-list';
import { formatNumber, formatSignedNumber } from '@/domain/number-format';
import { useToday } from '@/hooks/use-app';
import { createStylesHook, SPACING } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface LogRowProps {
  row: LogListRow;
  onPress: () => void;
  onDelete: () => void;
}

export function LogRow({ row, onPress, onDelete }: LogRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { date, delta, note } = row.log;
  return (
    <Pressable
      role="button"
      aria-label={describeLogRow(row)}
      accessibilityHint="Edits this log"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      <View style={styles.description}>
        <AppText variant="bodyStrong">{formatRelativeDate(date, today)}</AppText>
        {note !== null && (
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            {note}
          </AppText>
        )}
      </View>
      <View style={styles.numbers}>
        <AppText variant="heading" color={delta < 0 ? 'textMuted' : 'text'}>
          {formatSignedNumber(delta)}
        </AppText>
        <AppText variant="secondary" color="textMuted" isTabular>
          {formatNumber(row.runningTotal)}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  // With large text, the numbers wrap onto their own line before the description gets too narrow.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  pressedRow: { backgroundColor: colors.fill },
  description: { flexGrow: 1, flexBasis: '45%' },
  numbers: { marginLeft: 'auto', alignItems: 'flex-end' },
}));
