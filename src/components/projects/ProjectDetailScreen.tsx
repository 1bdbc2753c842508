import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { CatchUpBanner } from '@/components/catch-up/CatchUpBanner';
import { CatchUpSheet } from '@/components/catch-up/CatchUpSheet';
import { LogSheet } from '@/components/logs/LogSheet';
import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { TimeOffSheet } from '@/components/time-off/TimeOffSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { canLogWords } from '@/domain/project-invariants';
import { getProjectPath, type ProjectSubpath } from '@/domain/route-paths';
import { useToday } from '@/hooks/use-app';

import { DonutCard } from './DonutCard';
import { ExtendDeadlineSheet } from './ExtendDeadlineSheet';
import { ForecastLine } from './ForecastLine';
import { PhaseCard } from './PhaseCard';
import { ProjectActions, type ProjectSheetName } from './ProjectActions';
import { ProjectStats } from './ProjectStats';
import { TodayCard } from './TodayCard';

export function ProjectDetailScreen({ projectState }: ProjectProps): ReactElement {
  const { project, progress } = projectState;
  const today = useToday();
  const navigation = useNavigation<NavigationProp<{ detail: { sheet?: string } }>>();
  const { sheet: linkedSheetName } = useLocalSearchParams<{ sheet?: string }>();
  const [selectedSheetName, setSelectedSheetName] = useState<ProjectSheetName | null>(null);

  const isArchived = project.status === 'archived';
  const canLog = canLogWords(project, today);
  const openSheetName = linkedSheetName === 'log' && canLog ? 'log' : selectedSheetName;

  function closeSheet(): void {
    setSelectedSheetName(null);
    if (linkedSheetName) navigation.setParams({ sheet: undefined });
  }

  function openScreen(subpath: ProjectSubpath): void {
    router.navigate(getProjectPath(project.id, subpath));
  }

  return (
    <Screen footer={<ProjectActions projectState={projectState} onOpenSheet={setSelectedSheetName} />}>
      <ScreenHeader
        title={project.title}
        action={<IconButton icon="pencil" label="Edit" onPress={() => openScreen('edit')} />}
      />
      <ScreenScrollView>
        <DonutCard projectState={projectState} />
        <CatchUpBanner projectState={projectState} onCatchUp={() => setSelectedSheetName('catchUp')} />
        <PhaseCard projectState={projectState} />
        {canLog && <TodayCard progress={progress} />}
        <ProjectStats projectState={projectState} />
        {!isArchived && <ForecastLine projectState={projectState} />}
        <ButtonRow hasEqualWidths>
          <Button
            label="History"
            icon="chartColumn"
            variant="secondary"
            size="compact"
            onPress={() => openScreen('history')}
          />
          <Button
            label="Snapshot"
            icon="image"
            variant="secondary"
            size="compact"
            onPress={() => openScreen('snapshot')}
          />
        </ButtonRow>
        {project.status === 'active' && progress.writingDaysLeft > 0 && (
          <Button
            label="Take time off"
            icon="calendarOff"
            variant="quiet"
            size="compact"
            onPress={() => setSelectedSheetName('timeOff')}
          />
        )}
      </ScreenScrollView>
      <LogSheet target={openSheetName === 'log' ? { projectId: project.id } : null} onClose={closeSheet} />
      <CatchUpSheet projectState={projectState} isOpen={openSheetName === 'catchUp'} onClose={closeSheet} />
      <ExtendDeadlineSheet
        projectState={projectState}
        isOpen={openSheetName === 'extendDeadline'}
        onClose={closeSheet}
      />
      <TimeOffSheet projectState={projectState} isOpen={openSheetName === 'timeOff'} onClose={closeSheet} />
    </Screen>
  );
}
