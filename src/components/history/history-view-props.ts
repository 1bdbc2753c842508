import type { ProjectProps } from '@/components/shell/ProjectRoute';
import type { WordLog } from '@/domain/entities';
import type { DailyHistoryEntry } from '@/domain/history';
import type { LogListRow } from '@/domain/log-list';

/** What the charts view and the calendar view share. */
export interface HistoryViewProps extends ProjectProps {
  dailyHistory: readonly DailyHistoryEntry[];
  logRows: readonly LogListRow[];
  onEditLog: (log: WordLog) => void;
}
