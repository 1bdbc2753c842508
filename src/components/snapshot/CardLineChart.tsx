import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildCardChartPaths, type CardChart } from '@/domain/snapshot/chart';

import { useCard } from './card-context';
import { CardText } from './CardText';

const LABEL_FONT_SIZE = 26;
const LABEL_HEIGHT = 34;
const DOT_RADIUS = 11;
/** Keeps the line's caps and the dot inside the SVG. */
const PLOT_INSET = 12;

export function CardLineChart({ chart }: { chart: CardChart }): ReactElement {
  const { layout, palette, unit } = useCard();
  const gradientId = useId();
  const { width } = layout.chartSize;
  const height = layout.chartSize.height - LABEL_HEIGHT;
  const { writtenLine, writtenArea, plannedLine, lastWrittenPoint, offsetX } = useMemo(
    () => buildCardChartPaths(chart, width - 2 * PLOT_INSET, height - 2 * PLOT_INSET),
    [chart, width, height],
  );
  const baselineY = height - PLOT_INSET;

  return (
    <View>
      <Svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.accent} stopOpacity={0.4} />
            <Stop offset={1} stopColor={palette.accent} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={palette.track} strokeWidth={2} />
        <G transform={`translate(${PLOT_INSET + offsetX} ${PLOT_INSET})`}>
          {chart.showsPlan && (
            <Path
              d={plannedLine}
              fill="none"
              stroke={palette.textMuted}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray={[1, 16]}
            />
          )}
          <Path d={writtenArea} fill={`url(#${gradientId})`} />
          <Path
            d={writtenLine}
            fill="none"
            stroke={palette.accent}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {lastWrittenPoint && (
            <Circle cx={lastWrittenPoint.x} cy={lastWrittenPoint.y} r={DOT_RADIUS} fill={palette.accent} />
          )}
        </G>
      </Svg>
      <View style={styles.labels}>
        {[chart.startLabel, chart.endLabel].map((label, index) => (
          <CardText key={index} font="regular" fontSize={LABEL_FONT_SIZE} lineHeight={LABEL_HEIGHT}>
            {label}
          </CardText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: 'row', justifyContent: 'space-between' } });
