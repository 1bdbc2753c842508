import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TONE_COLORS } from '@/components/ui/tone-colors';
import { formatLongDate, formatUpcomingDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/local-date';
import { formatCount } from '@/domain/number-format';
import type { Tone } from '@/domain/progress-text';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';
import { RADII, SPACING, useTheme } from '@/theme';

interface PhaseDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function describePhase({ project, progress }: ProjectState, today: LocalDate): PhaseDescription | null {
  if (project.status === 'archived') {
    return {
      icon: 'archive',
      tone: 'neutral',
      title: 'Archived',
      message: 'Restore this project to log words again.',
    };
  }
  const { nextWritingDay } = progress;
  const nextGoal = nextWritingDay
    ? `${formatCount(nextWritingDay.goal, 'word')} ${formatUpcomingDate(nextWritingDay.date, today)}`
    : '';
  const extendMessage = `${formatCount(progress.remaining, 'word')} to go. Extend the deadline to get a daily goal again.`;

  switch (progress.phase) {
    case 'writingDay':
      return null;
    case 'completed':
      return {
        icon: 'partyPopper',
        tone: 'success',
        title: 'You did it!',
        message: `You reached your target of ${formatCount(project.targetWords, 'word')}. Keep logging for as long as you like.`,
      };
    case 'deadlinePassed':
      return { icon: 'flag', tone: 'accent', title: 'Deadline passed', message: extendMessage };
    case 'noWritingDaysLeft':
      return { icon: 'calendarOff', tone: 'accent', title: 'No writing days left', message: extendMessage };
    case 'notStarted':
      return {
        icon: 'calendarClock',
        tone: 'accent',
        title: `Starts on ${formatLongDate(project.startDate, today)}`,
        message: `Your first goal is ${nextGoal}.`,
      };
    case 'dayOff':
      return {
        icon: 'coffee',
        tone: 'accent',
        title: 'Day off',
        message: `Your next goal is ${nextGoal}. Words you log today still count.`,
      };
  }
}

/** Explains any state other than an ordinary writing day. */
export function PhaseCard({ projectState }: ProjectProps): ReactElement | null {
  const { colors } = useTheme();
  const description = describePhase(projectState, useToday());
  if (!description) return null;

  const toneColors = TONE_COLORS[description.tone];
  return (
    <Card style={styles.card}>
      <View style={[styles.iconTile, { backgroundColor: colors[toneColors.tint] }]}>
        <Icon name={description.icon} size={22} color={toneColors.text} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {description.title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {description.message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
