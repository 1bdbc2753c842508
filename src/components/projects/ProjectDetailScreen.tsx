import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { CatchUpSheet } from '@/components/catch-up/CatchUpSheet';
import { LogSheet } from '@/components/logs/LogSheet';
import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { TimeOffSheet } from '@/components/time-off/TimeOffSheet';
import { canLogWords } from '@/domain/project-invariants';
import { useToday } from '@/hooks/use-app';

import { ExtendDeadlineSheet } from './ExtendDeadlineSheet';
import type { ProjectSheetName } from './ProjectActions';
import { ProjectOverview } from './ProjectOverview';

export function ProjectDetailScreen({ projectState }: ProjectProps): ReactElement {
  const { project } = projectState;
  const today = useToday();
  const navigation = useNavigation<NavigationProp<{ detail: { sheet?: string } }>>();
  const { sheet: linkedSheetName } = useLocalSearchParams<{ sheet?: string }>();
  const [selectedSheetName, setSelectedSheetName] = useState<ProjectSheetName | null>(null);

  const canLog = canLogWords(project, today);
  const openSheetName = linkedSheetName === 'log' && canLog ? 'log' : selectedSheetName;

  function closeSheet(): void {
    setSelectedSheetName(null);
    if (linkedSheetName) navigation.setParams({ sheet: undefined });
  }

  return (
    <>
      <ProjectOverview projectState={projectState} onOpenSheet={setSelectedSheetName} />
      <LogSheet target={openSheetName === 'log' ? { projectId: project.id } : null} onClose={closeSheet} />
      <CatchUpSheet projectState={projectState} isOpen={openSheetName === 'catchUp'} onClose={closeSheet} />
      <ExtendDeadlineSheet
        projectState={projectState}
        isOpen={openSheetName === 'extendDeadline'}
        onClose={closeSheet}
      />
      <TimeOffSheet projectState={projectState} isOpen={openSheetName === 'timeOff'} onClose={closeSheet} />
    </>
  );
}
