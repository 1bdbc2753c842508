import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Stepper } from '@/components/ui/Stepper';
import type { CatchUpPreview } from '@/domain/catch-up-options';
import { formatWeekdayDate } from '@/domain/date-format';
import { MIN_CATCH_UP_DAYS } from '@/domain/limits';
import type { LocalDate } from '@/domain/local-date';
import { formatCount, formatNumber, formatSignedNumber } from '@/domain/number-format';
import { SPACING } from '@/theme';

import { GoalBars } from './GoalBars';
import { OptionCard } from './OptionCard';

interface WindowOptionProps {
  preview: CatchUpPreview;
  windowDays: number;
  maxWindowDays: number;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (windowDays: number) => void;
}

export function WindowOption({
  preview,
  windowDays,
  maxWindowDays,
  today,
  isSelected,
  onSelect,
}: WindowOptionProps): ReactElement {
  const goalAfter = preview.goalAfter === null ? '' : `, then ${formatNumber(preview.goalAfter)}`;
  // No-break spaces keep the date on one line.
  const backOnPlanDate = formatWeekdayDate(preview.backOnPlanDate, today).replace(/ /g, '\u00A0');
  return (
    <OptionCard
      title={`Catch up in ${formatCount(windowDays, 'day')}`}
      description={`${formatSignedNumber(preview.extraWords)} a day${goalAfter}`}
      goal={preview.goal}
      isSelected={isSelected}
      onSelect={() => onSelect(windowDays)}
    >
      <View style={styles.details}>
        <GoalBars goals={preview.goals} highlightedCount={preview.catchUpDayCount} isSelected={isSelected} />
        <Stepper
          value={windowDays}
          minValue={MIN_CATCH_UP_DAYS}
          maxValue={maxWindowDays}
          decrementLabel="Fewer days"
          incrementLabel="More days"
          onChange={onSelect}
        >
          <AppText variant="bodyStrong" isCentered isTabular>
            {formatCount(windowDays, 'writing day')}
          </AppText>
          <AppText variant="secondary" color="textMuted" isCentered>
            {`Back on plan by ${backOnPlanDate}`}
          </AppText>
        </Stepper>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingHorizontal: SPACING.lg - 2, paddingBottom: SPACING.lg - 2 },
});
