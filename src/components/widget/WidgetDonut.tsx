import type { ReactElement } from 'react';

import { Donut } from '@/components/ui/Donut';
import type { WidgetState, WidgetTimelineEntry } from '@/domain/widget-types';

import { FittedText } from './WidgetText';

export interface WidgetProps {
  state: WidgetState;
  entry: WidgetTimelineEntry;
}

export function WidgetDonut({ state, entry, size }: WidgetProps & { size: number }): ReactElement {
  return (
    <Donut
      size={size}
      strokeWidth={size * 0.11}
      writtenFraction={state.writtenFraction}
      plannedFraction={entry.plannedFraction}
    >
      <FittedText text={state.percentText} variant="title" width={size * 0.55} />
    </Donut>
  );
}
