import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSingleLine } from '@/domain/snapshot/text-fit';

import { useCard } from './card-context';
import { CardText } from './CardText';

const CELL_PADDING = 20;

export function CardStats(): ReactElement | null {
  const { content, layout, palette, unit } = useCard();
  const { stats } = content;
  if (stats.length === 0) return null;

  const { width, height } = layout.statsSize;
  const textWidth = width / stats.length - 2 * CELL_PADDING;
  const valueFontSize = Math.min(...stats.map(({ value }) => fitSingleLine(value, textWidth, height * 0.38)));
  // The reduced width allows for the labels' letter spacing.
  const labelFontSize = Math.min(
    ...stats.map(({ label }) => fitSingleLine(label.toUpperCase(), textWidth * 0.95, height * 0.15)),
  );
  const panelStyle = {
    width: width * unit,
    height: height * unit,
    borderRadius: 40 * unit,
    backgroundColor: palette.panel,
  };
  const dividerStyle = { width: 2 * unit, height: (height / 2) * unit, backgroundColor: palette.track };

  return (
    <View style={[styles.panel, panelStyle]}>
      {stats.map(({ value, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={dividerStyle} />}
          <View style={styles.cell}>
            <CardText font="heading" fontSize={valueFontSize}>
              {value}
            </CardText>
            <CardText
              font="semibold"
              fontSize={labelFontSize}
              lineHeight={labelFontSize * 1.6}
              style={styles.label}
            >
              {label}
            </CardText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  label: { textTransform: 'uppercase' },
});
