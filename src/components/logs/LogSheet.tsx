import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { WordLog } from '@/domain/entities';
import type { LocalDate } from '@/domain/local-date';
import { useAppState } from '@/hooks/use-app';

import { LogForm } from './LogForm';

export interface LogTarget {
  projectId: string;
  /** The log to edit. */
  log?: WordLog;
  /** The initial date of a new log; today by default. */
  date?: LocalDate;
}

/** Adds or edits a log. Open while `target` is not null. */
export function LogSheet({
  target,
  onClose,
}: {
  target: LogTarget | null;
  onClose: () => void;
}): ReactElement {
  const projectState = useAppState((state) =>
    target ? state.projectsById.get(target.projectId) : undefined,
  );
  return (
    <Sheet isOpen={projectState !== undefined} onClose={onClose}>
      {projectState && (
        <LogForm
          projectState={projectState}
          editedLog={target?.log ?? null}
          initialDate={target?.date ?? null}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
