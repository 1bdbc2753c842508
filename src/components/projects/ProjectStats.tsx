import type { ReactElement } from 'react';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { formatShortDate } from '@/domain/date-format';
import { formatNumber, pluralizeNoun } from '@/domain/number-format';
import { describeStreak } from '@/domain/progress-text';
import { useToday } from '@/hooks/use-app';

export function ProjectStats({ projectState: { project, progress } }: ProjectProps): ReactElement {
  const today = useToday();
  const streak = describeStreak(progress);
  return (
    <StatGrid>
      <StatTile
        label="Remaining"
        value={formatNumber(progress.remaining)}
        unit={pluralizeNoun(progress.remaining, 'word')}
      />
      <StatTile
        label="Days left"
        value={formatNumber(progress.writingDaysLeft)}
        unit={`${today > project.deadline ? 'ended' : 'until'} ${formatShortDate(project.deadline, today)}`}
      />
      <StatTile
        label={streak.label}
        value={formatNumber(streak.dayCount)}
        unit={pluralizeNoun(streak.dayCount, 'day')}
      />
    </StatGrid>
  );
}
