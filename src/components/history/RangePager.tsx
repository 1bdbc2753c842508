import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { ChartModel } from '@/domain/charts/chart-model';
import { formatRangeTitle } from '@/domain/charts/ranges';
import { addDaysToDate, type LocalDate } from '@/domain/local-date';
import { SPACING } from '@/theme';

interface RangePagerProps {
  model: ChartModel;
  /** Receives a date in the previous or next range. */
  onPage: (date: LocalDate) => void;
}

export function RangePager({ model: { range, history }, onPage }: RangePagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevronLeft"
        label={`Previous ${range.kind}`}
        hasOutline={false}
        isDisabled={range.startDate <= history.startDate}
        onPress={() => onPage(addDaysToDate(range.startDate, -1))}
      />
      <AppText role="heading" aria-live="polite" variant="bodyStrong" isCentered style={styles.title}>
        {formatRangeTitle(range, history.today)}
      </AppText>
      <IconButton
        icon="chevronRight"
        label={`Next ${range.kind}`}
        hasOutline={false}
        isDisabled={range.endDate >= history.endDate}
        onPress={() => onPage(addDaysToDate(range.endDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
  title: { flex: 1 },
});
