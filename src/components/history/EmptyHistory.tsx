import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageView } from '@/components/ui/MessageView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { formatLongDate } from '@/domain/date-format';
import type { Project } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { useToday } from '@/hooks/use-app';

function getMessage({ status, startDate }: Project, today: LocalDate): string {
  if (status === 'archived') return 'Restore this project to log words.';
  if (today < startDate) return `You can log words from ${formatLongDate(startDate, today)}, when it starts.`;
  return 'Log a session and your charts, calendar and notes will grow here.';
}

interface EmptyHistoryProps {
  project: Project;
  /** Undefined when the project accepts no new logs. */
  onAddLog: (() => void) | undefined;
}

export function EmptyHistory({ project, onAddLog }: EmptyHistoryProps): ReactElement {
  const today = useToday();
  return (
    <ScreenScrollView>
      <MessageView icon="chartColumn" title="No words logged yet" message={getMessage(project, today)}>
        {onAddLog && <Button label="Log words" icon="penLine" onPress={onAddLog} />}
      </MessageView>
    </ScreenScrollView>
  );
}
