import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import type { LogTarget } from '@/components/logs/LogSheet';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/ListGroup';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { ProjectStatus } from '@/domain/entities';
import { formatCount } from '@/domain/number-format';
import { useAppState } from '@/hooks/use-app';
import { MOTION, SCREEN_GUTTER, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { StoredProjectCard } from './ProjectCard';

const MAX_STAGGER_INDEX = 4;

function useProjectIds(status: ProjectStatus): string[] {
  return useAppState(
    useShallow((state) =>
      [...state.projectsById.values()]
        .filter(({ project }) => project.status === status)
        .map(({ project }) => project.id),
    ),
  );
}

interface ArchivedHeadingProps {
  projectCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function ArchivedHeading({ projectCount, isExpanded, onToggle }: ArchivedHeadingProps): ReactElement {
  return (
    <SpringPressable
      aria-label={`Archived, ${formatCount(projectCount, 'project')}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.heading}
    >
      <AppText variant="eyebrow" color="textMuted">
        Archived
      </AppText>
      <View>
        <Badge text={String(projectCount)} />
      </View>
      <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="textMuted" />
    </SpringPressable>
  );
}

export function ProjectList({
  bottomPadding,
  onLog,
}: {
  bottomPadding: number;
  onLog: (target: LogTarget) => void;
}): ReactElement {
  const activeIds = useProjectIds('active');
  const completedIds = useProjectIds('completed');
  const archivedIds = useProjectIds('archived');
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);

  const sections = [
    {
      key: 'active',
      data: activeIds,
      heading: activeIds.length === 0 && (
        <AppText color="textMuted" style={styles.card}>
          Nothing in progress. Tap + to start your next project.
        </AppText>
      ),
    },
    {
      key: 'completed',
      data: completedIds,
      heading: completedIds.length > 0 && (
        <View style={styles.heading}>
          <SectionHeading title="Finished" />
        </View>
      ),
    },
    {
      key: 'archived',
      data: isArchiveExpanded ? archivedIds : [],
      heading: archivedIds.length > 0 && (
        <ArchivedHeading
          projectCount={archivedIds.length}
          isExpanded={isArchiveExpanded}
          onToggle={() => setIsArchiveExpanded(!isArchiveExpanded)}
        />
      ),
    },
  ];

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={(projectId) => projectId}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      renderSectionHeader={({ section }) => section.heading || null}
      renderItem={({ item: projectId, index }) => (
        <Animated.View
          entering={FadeInDown.duration(MOTION.fadeDurationMs).delay(
            Math.min(index, MAX_STAGGER_INDEX) * MOTION.staggerDelayMs,
          )}
          style={styles.card}
        >
          <StoredProjectCard projectId={projectId} onLog={onLog} />
        </Animated.View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingHorizontal: SCREEN_GUTTER },
  card: { marginBottom: SPACING.md },
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
