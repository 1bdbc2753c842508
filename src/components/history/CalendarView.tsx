import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { describeDay } from '@/domain/calendar-day';
import { formatShortDate, formatWeekdayDate } from '@/domain/date-format';
import type { DailyHistoryEntry } from '@/domain/history';
import { clampDate, getLaterDate, toEpochDay, type LocalDate } from '@/domain/local-date';
import { formatCount } from '@/domain/number-format';
import { useToday } from '@/hooks/use-app';
import { SCREEN_GUTTER, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { CalendarDay, CalendarLegend } from './CalendarDay';
import type { HistoryViewProps } from './history-view-props';
import { ListHeading } from './ListHeading';
import { LogList } from './LogList';
import { WritingStats } from './WritingStats';

/** Seven touch targets and the card's border. On a narrow screen the card extends into the gutter to fit them. */
const MIN_CARD_WIDTH = 7 * TOUCH_TARGET_SIZE + 2;

interface CalendarViewProps extends HistoryViewProps {
  /** Undefined when the project accepts no new logs. */
  onAddLog: ((date: LocalDate) => void) | undefined;
}

/** A month of shaded days, the logs of the selected day, and the project's statistics. */
export function CalendarView(props: CalendarViewProps): ReactElement {
  const { projectState, dailyHistory, logRows, onEditLog, onAddLog } = props;
  const { startDate, deadline } = projectState.project;
  const today = useToday();
  const availableMargin = (useWindowDimensions().width - MIN_CARD_WIDTH) / 2 - SCREEN_GUTTER;
  const historyEndDate = dailyHistory.at(-1)?.date ?? deadline;
  const [month, setMonth] = useState(clampDate(today, startDate, historyEndDate));
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedRows = useMemo(
    () => logRows.filter(({ log }) => log.date === selectedDate),
    [logRows, selectedDate],
  );

  const getDay = (date: LocalDate): DailyHistoryEntry | undefined =>
    dailyHistory[toEpochDay(date) - toEpochDay(startDate)];
  const hasLogs = (date: LocalDate): boolean => (getDay(date)?.logCount ?? 0) > 0;
  const canAddLog = (date: LocalDate): boolean =>
    onAddLog !== undefined && date >= startDate && date <= today;

  function selectDate(date: LocalDate): void {
    setSelectedDate(date === selectedDate && hasLogs(date) ? null : date);
    if (!hasLogs(date)) onAddLog?.(date);
  }

  function selectMonth(monthStartDate: LocalDate): void {
    setMonth(monthStartDate);
    setSelectedDate(null);
  }

  const header = (
    <>
      <Card
        style={[
          styles.card,
          availableMargin < SPACING.xs && { marginHorizontal: availableMargin, paddingHorizontal: 0 },
        ]}
      >
        <MonthGrid
          month={month}
          minDate={startDate}
          maxDate={getLaterDate(historyEndDate, today)}
          hidesEmptyWeeks
          onMonthChange={selectMonth}
          renderDay={(date) => (
            <CalendarDay
              date={date}
              day={getDay(date)}
              isSelected={date === selectedDate}
              isDisabled={!hasLogs(date) && !canAddLog(date)}
              onSelect={selectDate}
            />
          )}
        />
        <View style={styles.legend}>
          <CalendarLegend />
        </View>
      </Card>
      {selectedDate !== null && (
        <ListHeading
          aria-live="polite"
          title={
            hasLogs(selectedDate)
              ? formatCount(selectedRows.length, 'log')
              : formatWeekdayDate(selectedDate, today)
          }
          caption={describeDay(getDay(selectedDate), today)}
          style={hasLogs(selectedDate) && styles.rowsHeading}
        />
      )}
    </>
  );
  const footer = (
    <>
      {selectedDate !== null && canAddLog(selectedDate) && (
        <Button
          label={`Add a log for ${formatShortDate(selectedDate, today)}`}
          icon="plus"
          variant="tinted"
          size="compact"
          onPress={() => onAddLog?.(selectedDate)}
        />
      )}
      <ListHeading title="Whole project" />
      <WritingStats projectState={projectState} dailyHistory={dailyHistory} />
    </>
  );
  return <LogList items={selectedRows} header={header} footer={footer} onEdit={onEditLog} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  legend: { alignItems: 'center', padding: SPACING.sm, paddingBottom: SPACING.md },
  rowsHeading: { paddingBottom: SPACING.sm },
});
