import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { describeDeficitIncrease, previewProgress } from '@/domain/goal-preview';
import { formatCount, formatNumber } from '@/domain/number-format';
import type { Progress } from '@/domain/progress-types';
import { hasScheduleChanged } from '@/domain/project-edit';
import type { ProjectFields } from '@/domain/project-schema';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';
import { createStylesHook, RADII, SPACING } from '@/theme';

function describeGoal(progress: Progress | null): { title: string; detail: string } {
  if (!progress) return { title: 'Your daily goal', detail: 'appears once the target and dates are set' };
  if (progress.phase === 'completed')
    return { title: 'Target reached', detail: `with ${formatCount(progress.written, 'word')} written` };

  const goal = progress.todayGoal || progress.nextWritingDay?.goal;
  if (!goal) return { title: 'No writing days left', detail: 'choose a later deadline to get a daily goal' };

  const { writingDaysLeft, totalWritingDays } = progress;
  return {
    title: `${formatCount(goal, 'word')} a day`,
    detail:
      writingDaysLeft === totalWritingDays
        ? `over ${formatCount(totalWritingDays, 'writing day')}`
        : `over the last ${formatNumber(writingDaysLeft)} of ${formatCount(totalWritingDays, 'writing day')}`,
  };
}

interface DailyGoalPreviewProps {
  /** Null while the input is invalid. */
  fields: ProjectFields | null;
  /** Null for a new project. */
  storedState: ProjectState | null;
}

/** The daily goal that saving `fields` would give, with its effect on the deficit and the catch-up plan. */
export function DailyGoalPreview({ fields, storedState }: DailyGoalPreviewProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const progress = fields && previewProgress(fields, storedState, today);
  const { title, detail } = describeGoal(progress);
  const deficitText = storedState && progress && describeDeficitIncrease(storedState.progress, progress);
  const endsPlan =
    fields !== null &&
    storedState?.progress.catchUp?.state === 'active' &&
    hasScheduleChanged(storedState.project, fields);

  return (
    <>
      <View accessible role="status" aria-live="polite" style={styles.card}>
        <View style={styles.iconTile}>
          <Icon name="target" size={22} color="onAccent" />
        </View>
        <View style={styles.text}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        </View>
      </View>
      {deficitText !== null && (
        <AppText variant="secondary" color="textMuted">
          {deficitText}
        </AppText>
      )}
      {endsPlan && (
        <Notice message="Saving this ends your catch-up plan. You can make a new one afterwards." />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
}));
