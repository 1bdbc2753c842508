import { memo, useMemo, useState, type ReactElement } from 'react';

import { SegmentedControl, type LabeledOption } from '@/components/ui/SegmentedControl';
import { buildChartHistory, type ChartHistory } from '@/domain/charts/chart-history';
import { buildChartModel } from '@/domain/charts/chart-model';
import { getChartRange, type RangeKind } from '@/domain/charts/ranges';
import type { LocalDate } from '@/domain/local-date';
import { insertMonthHeadings } from '@/domain/log-list';
import { useAppState, useToday } from '@/hooks/use-app';

import type { HistoryViewProps } from './history-view-props';
import { LogList } from './LogList';
import { RangePager } from './RangePager';
import { TotalChart } from './TotalChart';
import { WordsChart } from './WordsChart';

const RANGE_OPTIONS: readonly LabeledOption<RangeKind>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'project', label: 'Whole project' },
];

const Charts = memo(function Charts({ history }: { history: ChartHistory }): ReactElement {
  const weekStart = useAppState((state) => state.settings.weekStart);
  const [rangeKind, setRangeKind] = useState<RangeKind>('project');
  const [pagedDate, setPagedDate] = useState<LocalDate | null>(null);
  const model = useMemo(() => {
    const range = getChartRange(rangeKind, pagedDate ?? history.today, history, weekStart);
    return buildChartModel(history, range, weekStart);
  }, [history, rangeKind, pagedDate, weekStart]);

  function selectRangeKind(kind: RangeKind): void {
    setRangeKind(kind);
    if (kind === 'project' || model.todayIndex !== null) setPagedDate(null);
  }

  return (
    <>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={rangeKind} onChange={selectRangeKind} />
      {rangeKind !== 'project' && <RangePager model={model} onPage={setPagedDate} />}
      <WordsChart model={model} />
      <TotalChart model={model} />
    </>
  );
});

/** Both charts, followed by every log. */
export function ChartsView({
  projectState,
  dailyHistory,
  logRows,
  onEditLog,
}: HistoryViewProps): ReactElement {
  const today = useToday();
  const history = useMemo(
    () => buildChartHistory({ ...projectState, today }, dailyHistory),
    [projectState, today, dailyHistory],
  );
  const items = useMemo(() => insertMonthHeadings(logRows), [logRows]);
  return <LogList items={items} header={<Charts history={history} />} onEdit={onEditLog} />;
}
