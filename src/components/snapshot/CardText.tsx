import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '@/theme';

import { useCard } from './card-context';

const LETTER_SPACING_EM = { heading: -0.02, regular: 0, semibold: 0.06 } as const;

interface CardTextProps {
  children: string;
  font: keyof typeof FONT_FAMILIES;
  /** In image pixels, as are `lineHeight` and `width`. */
  fontSize: number;
  lineHeight?: number;
  width?: number;
  style?: TextStyle;
}

/** Text that scales with the card and ignores the system font size. Only the heading font is at full contrast. */
export function CardText({
  children,
  font,
  fontSize,
  lineHeight = fontSize * 1.25,
  width,
  style,
}: CardTextProps): ReactElement {
  const { palette, unit } = useCard();
  const scaledStyle = {
    width: width === undefined ? undefined : width * unit,
    fontFamily: FONT_FAMILIES[font],
    fontSize: fontSize * unit,
    lineHeight: lineHeight * unit,
    letterSpacing: LETTER_SPACING_EM[font] * fontSize * unit,
    color: font === 'heading' ? palette.text : palette.textMuted,
  };
  return (
    <Text allowFontScaling={false} textBreakStrategy="simple" style={[styles.text, scaledStyle, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center', includeFontPadding: false } });
