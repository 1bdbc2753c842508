import { memo, type ComponentType, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { ChartModel } from '@/domain/charts/chart-model';
import { getDayX, getValueY, type ChartFrame } from '@/domain/charts/scale';
import type { AxisTick } from '@/domain/charts/value-axis';
import { useTheme } from '@/theme';

import { PLOT_INSET } from './chart-styles';

export interface SeriesProps {
  model: ChartModel;
  frame: ChartFrame;
  /** The grid lines and today's marker, which a series draws above its background and under its data. */
  grid: ReactElement;
}

interface ChartPlotProps extends Omit<SeriesProps, 'grid'> {
  ticks: readonly AxisTick[];
  series: ComponentType<SeriesProps>;
}

export const ChartPlot = memo(function ChartPlot(props: ChartPlotProps): ReactElement {
  const { model, frame, ticks, series: Series } = props;
  const { colors } = useTheme();
  const gridLines = ticks.map(({ value }) => `M0 ${getValueY(frame, value)}H${frame.width}`).join('');
  const grid = (
    <>
      <Path d={gridLines} stroke={colors.border} />
      {model.todayIndex !== null && (
        <Path
          d={`M${getDayX(frame, model.todayIndex + 0.5)} 0V${frame.height + PLOT_INSET - 1}`}
          stroke={colors.borderStrong}
          strokeOpacity={0.6}
        />
      )}
    </>
  );
  return (
    <Svg width={frame.width + 2 * PLOT_INSET} height={frame.height + 2 * PLOT_INSET} aria-hidden>
      <G transform={`translate(${PLOT_INSET} ${PLOT_INSET})`} fill="none">
        <Series model={model} frame={frame} grid={grid} />
      </G>
    </Svg>
  );
});
