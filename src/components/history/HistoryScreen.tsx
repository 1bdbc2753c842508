import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { LogSheet, type LogTarget } from '@/components/logs/LogSheet';
import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { WordLog } from '@/domain/entities';
import { buildDailyHistory } from '@/domain/history';
import type { LocalDate } from '@/domain/local-date';
import { buildLogRows } from '@/domain/log-list';
import { canLogWords } from '@/domain/project-invariants';
import { useToday } from '@/hooks/use-app';

import { CalendarView } from './CalendarView';
import { ChartsView } from './ChartsView';
import { EmptyHistory } from './EmptyHistory';

export function HistoryScreen({ projectState }: ProjectProps): ReactElement {
  const { project, logs } = projectState;
  const today = useToday();
  const [isCalendarShown, setIsCalendarShown] = useState(false);
  const [logTarget, setLogTarget] = useState<LogTarget | null>(null);
  const dailyHistory = useMemo(() => buildDailyHistory({ ...projectState, today }), [projectState, today]);
  const logRows = useMemo(() => buildLogRows(logs, project.startingWords), [logs, project.startingWords]);

  const editLog = useCallback((log: WordLog) => setLogTarget({ projectId: log.projectId, log }), []);
  const addLog = (date?: LocalDate): void => setLogTarget({ projectId: project.id, date });
  const canLog = canLogWords(project, today);
  const viewProps = { projectState, dailyHistory, logRows, onEditLog: editLog };

  function renderBody(): ReactElement {
    if (logs.length === 0)
      return <EmptyHistory project={project} onAddLog={canLog ? () => addLog() : undefined} />;
    if (isCalendarShown) return <CalendarView {...viewProps} onAddLog={canLog ? addLog : undefined} />;
    return <ChartsView {...viewProps} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title="History"
        action={
          logs.length > 0 && (
            <IconButton
              icon={isCalendarShown ? 'chartColumn' : 'calendarDays'}
              label={isCalendarShown ? 'Charts' : 'Calendar'}
              onPress={() => setIsCalendarShown(!isCalendarShown)}
            />
          )
        }
      />
      {renderBody()}
      <LogSheet target={logTarget} onClose={() => setLogTarget(null)} />
    </Screen>
  );
}
