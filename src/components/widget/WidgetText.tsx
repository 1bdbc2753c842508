import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { fitFontSize, TEXT_VARIANTS, type TextVariant } from '@/theme';

// Average character widths relative to a digit, which is the width that `fitFontSize` assumes.
const UPPERCASE_WIDTH_RATIO = 1.18;
const MIXED_TEXT_WIDTH_RATIO = 0.9;

/** One line that ignores the system font size, because a widget's frame is fixed. */
export function WidgetText(textProps: AppTextProps): ReactElement {
  return <AppText numberOfLines={1} allowFontScaling={false} {...textProps} />;
}

interface FittedTextProps extends Pick<AppTextProps, 'color'> {
  text: string;
  variant: TextVariant;
  width: number;
  /** Follows `text` in the secondary style. */
  detail?: string;
}

/** One line that scales down as a whole to fit `width`, as the native widgets' lines do. */
export function FittedText({ text, variant, color, width, detail = '' }: FittedTextProps): ReactElement {
  const maxFontSize = TEXT_VARIANTS[variant].fontSize;
  const detailScale = TEXT_VARIANTS.secondary.fontSize / maxFontSize;
  const textWidth = (width * text.length) / (text.length + detail.length * detailScale);
  const widthRatio = variant === 'eyebrow' ? UPPERCASE_WIDTH_RATIO : MIXED_TEXT_WIDTH_RATIO;
  const fontSize = fitFontSize(text, textWidth / widthRatio, maxFontSize);
  return (
    <WidgetText variant={variant} color={color} style={{ fontSize }}>
      {text}
      {detail !== '' && (
        <WidgetText
          variant="secondary"
          color="textMuted"
          style={{
            fontSize: fontSize * detailScale,
            lineHeight: TEXT_VARIANTS[variant].lineHeight,
            letterSpacing: 0,
          }}
        >
          {detail}
        </WidgetText>
      )}
    </WidgetText>
  );
}
