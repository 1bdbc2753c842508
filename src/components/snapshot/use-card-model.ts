import { useMemo } from 'react';

import type { SnapshotStyle } from '@/domain/entities';
import { buildCardChart } from '@/domain/snapshot/chart';
import { buildCardContent } from '@/domain/snapshot/content';
import { calculateCardLayout } from '@/domain/snapshot/layout';
import { buildCardPalette } from '@/domain/snapshot/palette';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';

import type { CardModel } from './SnapshotCard';

export function useCardModel(projectState: ProjectState, style: SnapshotStyle): CardModel {
  const { project, logs, catchUpPlans, progress } = projectState;
  const today = useToday();
  const showsChart = style.showFields.includes('chart');
  // The chart reads every log, so it is not rebuilt for other style changes.
  const chart = useMemo(
    () => (showsChart ? buildCardChart({ project, logs, catchUpPlans, today }) : null),
    [showsChart, project, logs, catchUpPlans, today],
  );
  const content = buildCardContent({ project, progress, style, today, chart });
  return {
    format: style.format,
    content,
    layout: calculateCardLayout(content, style.format),
    palette: buildCardPalette(style),
  };
}
