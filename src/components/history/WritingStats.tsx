import { useMemo, type ReactElement } from 'react';

import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { formatCount, formatNumber, pluralizeNoun } from '@/domain/number-format';
import { calculateWritingStatistics } from '@/domain/writing-statistics';
import { useToday } from '@/hooks/use-app';

import type { HistoryViewProps } from './history-view-props';

const TWO_COLUMN_MIN_WIDTH = 134;

export function WritingStats({
  projectState: { logs, progress },
  dailyHistory,
}: Pick<HistoryViewProps, 'projectState' | 'dailyHistory'>): ReactElement {
  const today = useToday();
  const { averageWords, goalDayCount, goalMetDayCount, addedWords, cutWords } = useMemo(
    () => calculateWritingStatistics(dailyHistory, logs, today),
    [dailyHistory, logs, today],
  );
  const { bestDayWords, longestStreakDays } = progress;
  const tiles = [
    { label: 'Average', count: averageWords, unit: 'per writing day' },
    { label: 'Best day', count: bestDayWords, unit: pluralizeNoun(bestDayWords ?? 0, 'word') },
    { label: 'Longest streak', count: longestStreakDays, unit: pluralizeNoun(longestStreakDays, 'day') },
    { label: 'Goal met', count: goalMetDayCount, unit: `of ${formatCount(goalDayCount, 'day')}` },
    { label: 'Added', count: addedWords, unit: pluralizeNoun(addedWords, 'word') },
    { label: 'Cut', count: cutWords, unit: pluralizeNoun(cutWords, 'word') },
  ];
  return (
    <StatGrid>
      {tiles.map(({ label, count, unit }) => (
        <StatTile
          key={label}
          label={label}
          value={count === null ? '—' : formatNumber(count)}
          unit={unit}
          minWidth={TWO_COLUMN_MIN_WIDTH}
        />
      ))}
    </StatGrid>
  );
}
