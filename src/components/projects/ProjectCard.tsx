import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CatchUpLine } from '@/components/catch-up/CatchUpBanner';
import type { LogTarget } from '@/components/logs/LogSheet';
import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Donut } from '@/components/ui/Donut';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeCatchUp } from '@/domain/catch-up-text';
import { formatCount, formatNumber, formatPercent } from '@/domain/number-format';
import { describePace, describeToday } from '@/domain/progress-text';
import { canLogWords } from '@/domain/project-invariants';
import { getProjectPath } from '@/domain/route-paths';
import { useAppState, useToday } from '@/hooks/use-app';
import { usePressSpring } from '@/hooks/use-press-spring';
import { createStylesHook, fitFontSize, SPACING } from '@/theme';

interface LogActionProps {
  onLog: (target: LogTarget) => void;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

function ProjectCard({ projectState, onLog }: ProjectProps & LogActionProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { animatedStyle, onPressIn, onPressOut } = usePressSpring();
  const { project, progress } = projectState;

  const isArchived = project.status === 'archived';
  const percent = formatPercent(progress.written, project.targetWords, 0);
  const pace = describePace(progress);
  const todayText = describeToday(progress, today);
  const catchUp = describeCatchUp(projectState, today);
  const hasDaysLeft = project.status === 'active' && progress.writingDaysLeft > 0;
  const daysLeft = hasDaysLeft ? [`${formatCount(progress.writingDaysLeft, 'day')} left`] : [];
  const accessibilityLabel = [
    project.title,
    percent,
    `${formatNumber(progress.written)} of ${formatCount(project.targetWords, 'word')}`,
    ...(isArchived ? ['Archived'] : [...daysLeft, pace.text, todayText.emphasis + todayText.detail]),
    ...(catchUp ? [catchUp.text] : []),
  ].join(', ');
  const pressProps = { onPressIn, onPressOut, onPress: () => router.navigate(getProjectPath(project.id)) };

  return (
    <Animated.View style={animatedStyle}>
      <Card style={styles.card}>
        <Pressable role="button" aria-label={accessibilityLabel} {...pressProps} style={styles.summary}>
          <Donut
            size={68}
            strokeWidth={8}
            writtenFraction={progress.written / project.targetWords}
            plannedFraction={isArchived ? 0 : progress.plannedByToday / project.targetWords}
          >
            <AppText
              variant="bodyStrong"
              allowFontScaling={false}
              style={{ fontSize: fitFontSize(percent, 36, 15) }}
            >
              {percent}
            </AppText>
          </Donut>
          <View style={styles.summaryText}>
            <AppText variant="heading" numberOfLines={2}>
              {project.title}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              <AppText variant="secondaryStrong">{formatNumber(progress.written)}</AppText>
              {[` / ${formatNumber(project.targetWords)}`, ...daysLeft.map(preventLineBreaks)].join(' · ')}
            </AppText>
            {!isArchived && (
              <View style={styles.pace}>
                <Badge {...pace} />
              </View>
            )}
            {catchUp && <CatchUpLine description={catchUp} />}
          </View>
        </Pressable>
        {!isArchived && (
          <View style={styles.footer}>
            <Pressable aria-hidden tabIndex={-1} {...pressProps} style={styles.today}>
              <AppText variant="secondary" color="textMuted">
                <AppText variant="secondaryStrong" color={progress.isGoalMet ? 'successText' : 'text'}>
                  {todayText.emphasis}
                </AppText>
                {todayText.detail}
              </AppText>
              {progress.phase === 'writingDay' && (
                <ProgressBar fraction={progress.todayProgress} isComplete={progress.isGoalMet} />
              )}
            </Pressable>
            {canLogWords(project, today) && (
              <Button
                label="Log"
                accessibilityLabel={`Log words for ${project.title}`}
                icon="penLine"
                variant="tinted"
                size="compact"
                onPress={() => onLog({ projectId: project.id })}
              />
            )}
          </View>
        )}
      </Card>
    </Animated.View>
  );
}

/** Subscribes to one project, so that a change to another project does not render it. */
export const StoredProjectCard = memo(function StoredProjectCard({
  projectId,
  onLog,
}: { projectId: string } & LogActionProps): ReactElement | null {
  const projectState = useAppState((state) => state.projectsById.get(projectId));
  return projectState ? <ProjectCard projectState={projectState} onLog={onLog} /> : null;
});

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  summaryText: { flex: 1, gap: SPACING.xxs },
  pace: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  today: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 6 },
}));
