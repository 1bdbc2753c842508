import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ChartModel } from '@/domain/charts/chart-model';
import { buildDateLabels } from '@/domain/charts/date-axis';
import { getValueY, type ChartFrame } from '@/domain/charts/scale';
import type { AxisTick } from '@/domain/charts/value-axis';

import { PLOT_INSET } from './chart-styles';

const FONT_SIZE = 11;
const LINE_HEIGHT = 16;
const CHARACTER_WIDTH = 7;
/** Larger axis labels would leave no room for the plot; the read-out has the same values at full scale. */
const MAX_AXIS_FONT_SCALE = 1.2;

interface AxisMetrics {
  characterWidth: number;
  lineHeight: number;
  /** The same for both charts of `model`, so that their dates align. */
  valueAxisWidth: number;
}

export function useAxisMetrics({ barAxis, totalAxis }: ChartModel): AxisMetrics {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const characterWidth = CHARACTER_WIDTH * fontScale;
  const labelLength = Math.max(...[...barAxis.ticks, ...totalAxis.ticks].map(({ label }) => label.length));
  return {
    characterWidth,
    lineHeight: LINE_HEIGHT * fontScale,
    valueAxisWidth: Math.ceil((labelLength + 0.5) * characterWidth),
  };
}

interface ChartAxesProps {
  model: ChartModel;
  frame: ChartFrame;
  ticks: readonly AxisTick[];
}

/** The value labels to the left of a plot, and the date labels under it. */
export const ChartAxes = memo(function ChartAxes({ model, frame, ticks }: ChartAxesProps): ReactElement {
  const { characterWidth, lineHeight, valueAxisWidth } = useAxisMetrics(model);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_AXIS_FONT_SCALE };
  return (
    <View aria-hidden style={styles.axes}>
      {ticks.map(({ value, label }) => (
        <AppText
          key={value}
          {...textProps}
          variant="caption"
          color="textMuted"
          style={[styles.label, { top: PLOT_INSET + getValueY(frame, value) - lineHeight / 2 }]}
        >
          {label}
        </AppText>
      ))}
      {buildDateLabels(model, frame, characterWidth).map(({ text, isToday, left, width }) => (
        <AppText
          key={left}
          {...textProps}
          variant={isToday ? 'captionStrong' : 'caption'}
          color={isToday ? 'text' : 'textMuted'}
          isCentered
          style={[
            styles.label,
            // The margin on each side keeps a label wider than its estimate from being truncated.
            { bottom: 0, left: valueAxisWidth + left, width: width + 2 * PLOT_INSET },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT },
});
