import { useMemo, type ReactElement } from 'react';

import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { formatCount, formatNumber, pluralizeNoun } from '@/domain/number-format';
import { calculateWritingStatistics } from '@/domain/writing-statistics';
import { useToday } from '@/hooks/use-app';

import type { HistoryViewProps } from './history-view-props';

function CountTile({
  label,
  count,
  noun,
}: {
  label: string;
  count: number | null;
  noun: string;
}): ReactElement {
  return (
    <StatTile
      label={label}
      value={count === null ? '—' : formatNumber(count)}
      unit={pluralizeNoun(count ?? 0, noun)}
    />
  );
}

export function WritingStats({
  projectState: { logs, progress },
  dailyHistory,
}: Pick<HistoryViewProps, 'projectState' | 'dailyHistory'>): ReactElement {
  const today = useToday();
  const { averageWords, goalDayCount, goalMetDayCount, addedWords, cutWords } = useMemo(
    () => calculateWritingStatistics(dailyHistory, logs, today),
    [dailyHistory, logs, today],
  );
  return (
    <>
      <StatGrid>
        <StatTile
          label="Average"
          value={averageWords === null ? '—' : formatNumber(averageWords)}
          unit="per writing day"
        />
        <CountTile label="Best day" count={progress.bestDayWords} noun="word" />
      </StatGrid>
      <StatGrid>
        <CountTile label="Longest streak" count={progress.longestStreakDays} noun="day" />
        <StatTile
          label="Goal met"
          value={formatNumber(goalMetDayCount)}
          unit={`of ${formatCount(goalDayCount, 'day')}`}
        />
      </StatGrid>
      <StatGrid>
        <CountTile label="Added" count={addedWords} noun="word" />
        <CountTile label="Cut" count={cutWords} noun="word" />
      </StatGrid>
    </>
  );
}
