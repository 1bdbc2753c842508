import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SnapshotFormat } from '@/domain/entities';
import { IMAGE_SIZES, SQUARE_CAPTION_GAP, SQUARE_CHART_GAP } from '@/domain/snapshot/layout';

import { CardContext, useCard, type CardContextValue } from './card-context';
import { CardDonut } from './CardDonut';
import { CardLineChart } from './CardLineChart';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { ThemeGradient } from './ThemeGradient';

/** A card at no particular scale. */
export interface CardModel extends Omit<CardContextValue, 'unit'> {
  format: SnapshotFormat;
}

function CardParagraph({ field }: { field: 'title' | 'caption' }): ReactElement | null {
  const { content, layout } = useCard();
  const text = content[field];
  const textFit = layout[field];
  if (!text || !textFit) return null;
  return (
    <CardText
      font={field === 'title' ? 'heading' : 'regular'}
      fontSize={textFit.fontSize}
      lineHeight={textFit.lineHeight}
      width={textFit.width}
    >
      {text}
    </CardText>
  );
}

function SquareComposition(): ReactElement {
  const { content, layout, unit } = useCard();
  return (
    <>
      {(layout.title ?? layout.caption) && (
        <View style={[styles.header, { gap: SQUARE_CAPTION_GAP * unit }]}>
          <CardParagraph field="title" />
          <CardParagraph field="caption" />
        </View>
      )}
      <View style={[styles.row, { gap: SQUARE_CHART_GAP * unit }]}>
        <CardDonut />
        {content.chart && <CardLineChart chart={content.chart} />}
      </View>
      <CardStats />
    </>
  );
}

function StoryComposition(): ReactElement {
  const { content } = useCard();
  return (
    <>
      <CardParagraph field="title" />
      <CardDonut />
      {content.chart && <CardLineChart chart={content.chart} />}
      <CardStats />
      <CardParagraph field="caption" />
    </>
  );
}

interface SnapshotCardProps {
  card: CardModel;
  /** Points per image pixel. */
  unit: number;
  ref?: Ref<View>;
}

/** Draws both the preview and the exported image. */
export function SnapshotCard({ card, unit, ref }: SnapshotCardProps): ReactElement {
  const { format, layout, palette } = card;
  const { width, height } = IMAGE_SIZES[format];
  const cardStyle = {
    width: width * unit,
    height: height * unit,
    gap: layout.gap * unit,
    backgroundColor: palette.gradient[0],
  };
  return (
    <View ref={ref} collapsable={false} style={[styles.card, cardStyle]}>
      <ThemeGradient gradient={palette.gradient} />
      <CardContext value={{ ...card, unit }}>
        {format === 'square' ? <SquareComposition /> : <StoryComposition />}
      </CardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  header: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
});
