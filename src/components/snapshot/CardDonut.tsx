import FeatherIcon from 'lucide-react-native/icons/feather';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Donut } from '@/components/ui/Donut';
import { GLOW_OPACITY } from '@/domain/snapshot/palette';
import { fitSingleLine } from '@/domain/snapshot/text-fit';

import { useCard } from './card-context';
import { CardText } from './CardText';

/** The glow's diameter relative to the donut's. */
const GLOW_SCALE = 1.9;

function DonutGlow(): ReactElement {
  const { layout, palette, unit } = useCard();
  const gradientId = useId();
  const size = layout.donutSize * GLOW_SCALE * unit;
  const offset = (layout.donutSize * unit - size) / 2;
  return (
    <View style={{ position: 'absolute', top: offset, left: offset }}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={palette.accent} stopOpacity={GLOW_OPACITY} />
            <Stop offset={0.4} stopColor={palette.accent} stopOpacity={GLOW_OPACITY * 0.7} />
            <Stop offset={0.75} stopColor={palette.accent} stopOpacity={GLOW_OPACITY * 0.15} />
            <Stop offset={1} stopColor={palette.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function CardDonut(): ReactElement {
  const { content, layout, palette, unit } = useCard();
  const { headline, subheadline, writtenFraction } = content;
  const size = layout.donutSize;
  return (
    <View>
      <DonutGlow />
      <Donut
        // react-native-svg truncates its size to whole points, which would clip the ring.
        size={Math.floor(size * unit)}
        strokeWidth={size * 0.08 * unit}
        writtenFraction={writtenFraction}
        arcColor={palette.accent}
        trackColor={palette.track}
      >
        {headline ? (
          <CardText font="heading" fontSize={fitSingleLine(headline, size * 0.68, size * 0.22)}>
            {headline}
          </CardText>
        ) : (
          <FeatherIcon size={size * 0.3 * unit} color={palette.text} strokeWidth={1.25} />
        )}
        {subheadline !== null && (
          <CardText font="regular" fontSize={fitSingleLine(subheadline, size * 0.74, size * 0.062)}>
            {subheadline}
          </CardText>
        )}
      </Donut>
    </View>
  );
}
