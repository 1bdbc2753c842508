import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { ChartModel } from '@/domain/charts/chart-model';
import { summarizeTotalChart } from '@/domain/charts/chart-text';
import { buildCumulativePaths, buildLinePath, samplePoints } from '@/domain/charts/line-paths';
import { describeForecast } from '@/domain/forecast';
import { useTheme } from '@/theme';

import { DASHED_STROKE, DOTTED_STROKE, SOLID_STROKE } from './chart-styles';
import { ChartCard } from './ChartCard';
import type { SeriesProps } from './ChartPlot';
import { Legend, LegendItem, LineSwatch } from './Legend';

const AREA_OPACITY = 0.14;
const DOT_RADIUS = 4.5;

function TotalSeries({ model, frame, grid }: SeriesProps): ReactElement {
  const { colors } = useTheme();
  const paths = buildCumulativePaths(model.days, frame, model.firstDayIndex);
  const forecastLine = buildLinePath(samplePoints(model.forecastTotals, frame, model.firstForecastIndex));
  return (
    <>
      {grid}
      <Path d={paths.writtenArea} fill={colors.accentGraphic} fillOpacity={AREA_OPACITY} />
      <Path d={paths.plannedLine} stroke={colors.text} {...DASHED_STROKE} />
      <Path testID="forecast-line" d={forecastLine} stroke={colors.accentGraphic} {...DOTTED_STROKE} />
      <Path d={paths.writtenLine} stroke={colors.accentGraphic} {...SOLID_STROKE} />
      {paths.lastWrittenPoint && (
        <Circle
          cx={paths.lastWrittenPoint.x}
          cy={paths.lastWrittenPoint.y}
          r={DOT_RADIUS}
          fill={colors.accentGraphic}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </>
  );
}

/** The written total against the plan, continued by the forecast. */
export function TotalChart({ model }: { model: ChartModel }): ReactElement {
  const { colors } = useTheme();
  const { forecastFinishDate, today } = model.history;
  const hasForecast = forecastFinishDate !== null && model.forecastTotals.length > 0;
  return (
    <ChartCard
      model={model}
      axis={model.totalAxis}
      title="Total so far"
      summary={summarizeTotalChart(model)}
      series={TotalSeries}
      legend={
        <Legend>
          <LegendItem label="Written">
            <LineSwatch stroke={colors.accentGraphic} {...SOLID_STROKE} />
          </LegendItem>
          <LegendItem label="Plan">
            <LineSwatch stroke={colors.text} {...DASHED_STROKE} />
          </LegendItem>
          {hasForecast && (
            <LegendItem label="Forecast">
              <LineSwatch stroke={colors.accentGraphic} {...DOTTED_STROKE} />
            </LegendItem>
          )}
        </Legend>
      }
      footer={
        hasForecast && (
          <AppText variant="caption" color="textMuted">
            {describeForecast(forecastFinishDate, today)}
          </AppText>
        )
      }
    />
  );
}
