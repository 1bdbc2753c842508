import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme';

const SWATCH_WIDTH = 16;
const SWATCH_HEIGHT = 10;

/** Hidden from screen readers, which get the same information from the labels of the marks. */
export function Legend({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
    </View>
  );
}

/** `children` is the swatch. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function LineSwatch(strokeProps: LineProps): ReactElement {
  const y = SWATCH_HEIGHT / 2;
  return (
    <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
      <Line x1={1} x2={SWATCH_WIDTH - 1} y1={y} y2={y} {...strokeProps} />
    </Svg>
  );
}

export function FillSwatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.fillSwatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fillSwatch: { width: SWATCH_HEIGHT, height: SWATCH_HEIGHT, borderRadius: 3 },
});
