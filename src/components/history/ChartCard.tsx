import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/ui/Card';
import type { Bucket } from '@/domain/charts/buckets';
import type { ChartModel } from '@/domain/charts/chart-model';
import { describeBucket, joinReadout } from '@/domain/charts/chart-text';
import { getDayX, type ChartFrame } from '@/domain/charts/scale';
import type { ValueAxis } from '@/domain/charts/value-axis';
import { createStylesHook, SPACING } from '@/theme';

import { PLOT_INSET } from './chart-styles';
import { ChartAxes, useAxisMetrics } from './ChartAxes';
import { ChartHeader } from './ChartHeader';
import { ChartPlot, type SeriesProps } from './ChartPlot';
import { useBucketSelection } from './use-bucket-selection';

const PLOT_HEIGHT = 116;
const CURSOR_WIDTH = 1.5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartCardProps {
  model: ChartModel;
  axis: ValueAxis;
  title: string;
  caption?: string;
  legend: ReactNode;
  /** The chart's label for a screen reader. */
  summary: string;
  series: ComponentType<SeriesProps>;
  footer?: ReactNode;
}

/** A chart with a read-out. A selection renders only the header and the cursor; the plot and axes are memoized. */
export function ChartCard(props: ChartCardProps): ReactElement {
  const { model, axis, title, caption, legend, summary, series, footer } = props;
  const styles = useStyles();
  const chartRef = useRef<View>(null);
  const [chartWidth, setChartWidth] = useState(0);
  const measureChart = (): void =>
    setChartWidth(Math.floor(chartRef.current?.getBoundingClientRect().width ?? 0));
  // The first `onLayout` arrives only after the list has mounted its offscreen rows.
  useLayoutEffect(measureChart, []);
  const { lineHeight, valueAxisWidth } = useAxisMetrics(model);
  const plotLeft = valueAxisWidth + PLOT_INSET;
  const plotWidth = chartWidth - plotLeft - PLOT_INSET;
  const frame: ChartFrame = useMemo(
    () => ({ ...axis, width: plotWidth, height: PLOT_HEIGHT, dayCount: model.dayCount }),
    [axis, plotWidth, model.dayCount],
  );

  const { selectedIndex, gesture, handleAccessibilityAction } = useBucketSelection(
    model,
    plotLeft,
    plotWidth,
  );
  const selectedBucket = selectedIndex === null ? undefined : model.buckets[selectedIndex];
  const readout = selectedBucket ? describeBucket(selectedBucket, model) : null;
  const getCursorLeft = ({ dayIndex, dayCount }: Bucket): number =>
    plotLeft + getDayX(frame, dayIndex + dayCount / 2) - CURSOR_WIDTH / 2;

  return (
    <Card style={styles.card}>
      <ChartHeader title={title} caption={caption} legend={legend} readout={readout} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          ref={chartRef}
          accessible
          // On iOS, `role="slider"` does not set the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={model.buckets.length}
          aria-valuenow={selectedIndex === null ? 0 : selectedIndex + 1}
          aria-valuetext={readout ? joinReadout(readout) : `No ${model.unit} selected`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={measureChart}
          style={[styles.chart, { height: PLOT_HEIGHT + 2 * PLOT_INSET + lineHeight }]}
        >
          {plotWidth > 0 && (
            <>
              <ChartPlot model={model} frame={frame} ticks={axis.ticks} series={series} />
              <ChartAxes model={model} frame={frame} ticks={axis.ticks} />
            </>
          )}
          {selectedBucket && <View style={[styles.cursor, { left: getCursorLeft(selectedBucket) }]} />}
        </View>
      </GestureDetector>
      {footer}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  chart: { marginRight: -PLOT_INSET, alignItems: 'flex-end' },
  cursor: {
    position: 'absolute',
    top: 0,
    width: CURSOR_WIDTH,
    height: PLOT_HEIGHT + PLOT_INSET,
    borderRadius: CURSOR_WIDTH,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
