import { blendColors } from '../color';
import { calculateContrastRatio, MIN_GRAPHIC_CONTRAST } from '../color-contrast';
import type { SnapshotStyle } from '../entities';
import { SNAPSHOT_THEMES, type SnapshotTheme } from './themes';

const ACCENT_BLEND_STEP_COUNT = 50;

/** The highest opacity at which the accent tints the background of any text. */
export const GLOW_OPACITY = 0.12;

export interface CardPalette {
  gradient: SnapshotTheme['gradient'];
  text: string;
  textMuted: string;
  /** The ring and the line. Text never has this colour. */
  accent: string;
  /** Translucent, as is `panel`. */
  track: string;
  panel: string;
}

/** Blends `accentHex` towards the text colour until it is distinct from both ends of the gradient. */
function ensureAccentContrast(accentHex: string, { gradient, textHex }: SnapshotTheme): string {
  for (let stepIndex = 0; stepIndex < ACCENT_BLEND_STEP_COUNT; stepIndex += 1) {
    const colorHex = blendColors(accentHex, textHex, stepIndex / ACCENT_BLEND_STEP_COUNT);
    if (gradient.every((stopHex) => calculateContrastRatio(colorHex, stopHex) >= MIN_GRAPHIC_CONTRAST))
      return colorHex;
  }
  return textHex;
}

export function buildCardPalette({
  themeId,
  accentHex,
}: Pick<SnapshotStyle, 'themeId' | 'accentHex'>): CardPalette {
  const theme = SNAPSHOT_THEMES[themeId];
  const { gradient, textHex } = theme;
  return {
    gradient,
    text: textHex,
    textMuted: blendColors(textHex, gradient[1], theme.isDark ? 0.12 : 0.25),
    accent: ensureAccentContrast(accentHex, theme),
    track: `${textHex}1F`,
    panel: theme.isDark ? '#00000033' : '#FFFFFF8C',
  };
}
