import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { WARNING_PACE_MULTIPLE } from '@/domain/catch-up-options';
import { formatLongDate } from '@/domain/date-format';
import { suggestDeadline } from '@/domain/forecast';
import type { LocalDate } from '@/domain/local-date';
import { getProjectPath } from '@/domain/route-paths';
import { useAnnouncement } from '@/hooks/use-announcement';

const TITLE = `Over ${WARNING_PACE_MULTIPLE} times your original pace`;

interface PaceWarningProps extends ProjectProps {
  today: LocalDate;
  onNavigate: () => void;
}

export function PaceWarning({ projectState, today, onNavigate }: PaceWarningProps): ReactElement {
  const suggestedDeadline = useMemo(() => suggestDeadline({ ...projectState, today }), [projectState, today]);
  const message = suggestedDeadline
    ? `A deadline of ${formatLongDate(suggestedDeadline, today)} would fit your recent pace.`
    : 'A later deadline would make each day lighter.';
  useAnnouncement(`${TITLE}. ${message}`);

  function openEditScreen(): void {
    onNavigate();
    router.navigate(getProjectPath(projectState.project.id, 'edit'));
  }

  return (
    <Notice tone="accent" icon="triangleAlert" title={TITLE} message={message}>
      <Button label="Edit deadline" variant="secondary" size="compact" onPress={openEditScreen} />
    </Notice>
  );
}
