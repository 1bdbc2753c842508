import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { getProjectPath } from '@/domain/route-paths';

import type { ProjectSheetName } from './ProjectActions';

interface ProjectLinksProps {
  projectId: string;
  canTakeTimeOff: boolean;
  onOpenSheet: (sheetName: ProjectSheetName) => void;
}

/** The buttons below a project's figures. Memoized, so that saving a log does not render them. */
export const ProjectLinks = memo(function ProjectLinks({
  projectId,
  canTakeTimeOff,
  onOpenSheet,
}: ProjectLinksProps): ReactElement {
  return (
    <View>
      <ButtonRow hasEqualWidths>
        <Button
          label="History"
          icon="chartColumn"
          variant="secondary"
          size="compact"
          onPress={() => router.navigate(getProjectPath(projectId, 'history'))}
        />
        <Button
          label="Snapshot"
          icon="image"
          variant="secondary"
          size="compact"
          onPress={() => router.navigate(getProjectPath(projectId, 'snapshot'))}
        />
      </ButtonRow>
      {canTakeTimeOff && (
        <Button
          label="Take time off"
          icon="calendarOff"
          variant="quiet"
          size="compact"
          onPress={() => onOpenSheet('timeOff')}
        />
      )}
    </View>
  );
});
