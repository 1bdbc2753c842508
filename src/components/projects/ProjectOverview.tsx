import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { CatchUpBanner } from '@/components/catch-up/CatchUpBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { canLogWords } from '@/domain/project-invariants';
import { getProjectPath } from '@/domain/route-paths';
import { useToday } from '@/hooks/use-app';

import { DonutCard } from './DonutCard';
import { ForecastLine } from './ForecastLine';
import { PhaseCard } from './PhaseCard';
import { ProjectActions, type ProjectActionsProps } from './ProjectActions';
import { ProjectLinks } from './ProjectLinks';
import { ProjectStats } from './ProjectStats';
import { TodayCard } from './TodayCard';

/** The detail screen without its sheets. Memoized, so that opening or closing a sheet does not render it. */
export const ProjectOverview = memo(function ProjectOverview({
  projectState,
  onOpenSheet,
}: ProjectActionsProps): ReactElement {
  const { project, progress } = projectState;
  const today = useToday();
  return (
    <Screen footer={<ProjectActions projectState={projectState} onOpenSheet={onOpenSheet} />}>
      <ScreenHeader
        title={project.title}
        action={
          <IconButton
            icon="pencil"
            label="Edit"
            onPress={() => router.navigate(getProjectPath(project.id, 'edit'))}
          />
        }
      />
      <ScreenScrollView>
        <DonutCard projectState={projectState} />
        <CatchUpBanner projectState={projectState} onCatchUp={() => onOpenSheet('catchUp')} />
        <PhaseCard projectState={projectState} />
        {canLogWords(project, today) && <TodayCard progress={progress} />}
        <ProjectStats projectState={projectState} />
        {project.status !== 'archived' && <ForecastLine projectState={projectState} />}
        <ProjectLinks
          projectId={project.id}
          canTakeTimeOff={project.status === 'active' && progress.writingDaysLeft > 0}
          onOpenSheet={onOpenSheet}
        />
      </ScreenScrollView>
    </Screen>
  );
});
