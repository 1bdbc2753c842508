import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount, formatNumber } from '@/domain/number-format';
import type { Progress } from '@/domain/progress-types';
import { SPACING } from '@/theme';

/** Today's words against today's goal. The goal is a dash in a phase without one. */
export function TodayCard({ progress }: { progress: Progress }): ReactElement {
  const { todayLogged, todayGoal, wordsToGo, isGoalMet } = progress;
  const logged = formatNumber(todayLogged);

  if (todayGoal === null) {
    const loggedText = `${formatCount(todayLogged, 'word')} logged today`;
    return (
      <Card accessible role="group" aria-label={`No goal today, ${loggedText}`} style={styles.row}>
        <View style={styles.status}>
          <AppText variant="eyebrow" color="textMuted">
            {"Today's goal"}
          </AppText>
          <AppText variant="heading">—</AppText>
        </View>
        <AppText variant="secondary" color="textMuted">
          {loggedText}
        </AppText>
      </Card>
    );
  }

  const goal = ` of ${formatCount(todayGoal, 'word')}`;
  const status = isGoalMet ? 'Goal met' : `${formatNumber(wordsToGo)} to go`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`Today's goal: ${logged}${goal}, ${status}`}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="eyebrow" color="textMuted">
          {"Today's goal"}
        </AppText>
        <View style={styles.status}>
          {isGoalMet && <Icon name="circleCheck" size={16} color="successText" />}
          <AppText
            variant={isGoalMet ? 'secondaryStrong' : 'secondary'}
            color={isGoalMet ? 'successText' : 'textMuted'}
          >
            {status}
          </AppText>
        </View>
      </View>
      <View style={styles.amount}>
        <AppText variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {logged}
        </AppText>
        <AppText color="textMuted">{goal.trim()}</AppText>
      </View>
      <ProgressBar fraction={progress.todayProgress} isComplete={isGoalMet} height={8} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginBottom: SPACING.xs,
  },
});
