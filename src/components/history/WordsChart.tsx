import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { buildBarPaths } from '@/domain/charts/bar-paths';
import type { ChartModel } from '@/domain/charts/chart-model';
import { getBarChartTitle, GOAL_LABELS, summarizeBarChart } from '@/domain/charts/chart-text';
import { useTheme } from '@/theme';

import { DASHED_STROKE } from './chart-styles';
import { ChartCard } from './ChartCard';
import type { SeriesProps } from './ChartPlot';
import { FillSwatch, Legend, LegendItem, LineSwatch } from './Legend';

const BELOW_GOAL_OPACITY = 0.55;

function BarSeries({ model, frame, grid }: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const paths = buildBarPaths(model.buckets, frame);
  return (
    <>
      <Path d={paths.dayOffBands} fill={colors.fill} />
      {grid}
      <Path d={paths.belowGoalBars} fill={colors.surface} />
      <Path d={paths.belowGoalBars} fill={colors.accentGraphic} fillOpacity={BELOW_GOAL_OPACITY} />
      <Path d={paths.metBars} fill={colors.accentGraphic} />
      <Path d={paths.cutBars} fill={colors.textMuted} />
      <Path d={paths.goalLine} stroke={colors.text} {...DASHED_STROKE} />
    </>
  );
}

/** The words of each day, week, month or year against its goal. */
export function WordsChart({ model }: { model: ChartModel }): ReactElement {
  const { colors } = useTheme();
  const { unit, buckets } = model;
  return (
    <ChartCard
      model={model}
      axis={model.barAxis}
      title={getBarChartTitle(unit)}
      caption={unit === 'day' ? undefined : `Grouped by ${unit}`}
      summary={summarizeBarChart(model)}
      series={BarSeries}
      legend={
        <Legend>
          <LegendItem label={GOAL_LABELS[unit]}>
            <LineSwatch stroke={colors.text} {...DASHED_STROKE} />
          </LegendItem>
          {buckets.some(({ writingDayCount }) => writingDayCount === 0) && (
            <LegendItem label={unit === 'day' ? 'Day off' : 'Time off'}>
              <FillSwatch color={colors.border} />
            </LegendItem>
          )}
          {buckets.some(({ netWords }) => netWords < 0) && (
            <LegendItem label="Cut">
              <FillSwatch color={colors.textMuted} />
            </LegendItem>
          )}
        </Legend>
      }
    />
  );
}
