export interface ColorTokens {
  background: string;
  surface: string;
  /** The selected segment of a control whose track is `fill`. */
  surfaceRaised: string;
  /** A card that floats above other cards, where a shadow alone does not show in the dark theme. */
  surfaceOverlay: string;
  fill: string;
  border: string;
  /** Unselected radio buttons, sheet handles and other outlines that must stay visible. */
  borderStrong: string;
  text: string;
  textMuted: string;
  /** Text on a `text`-coloured background. */
  textInverse: string;
  accent: string;
  onAccent: string;
  accentGraphic: string;
  accentText: string;
  accentTint: string;
  accentBorder: string;
  successText: string;
  successTint: string;
  danger: string;
  onDanger: string;
  dangerText: string;
  dangerTint: string;
  /** The donut card, which is dark in both themes. */
  heroSurface: string;
  scrim: string;
}

const SHARED_COLORS = {
  accent: '#FFB224',
  onAccent: '#18181B',
  danger: '#BE123C',
  onDanger: '#FFFFFF',
  heroSurface: '#131316',
};

export const LIGHT_COLORS: ColorTokens = {
  ...SHARED_COLORS,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceOverlay: '#FFFFFF',
  fill: '#F1F1F3',
  border: '#E4E4E7',
  borderStrong: '#8E8E97',
  text: '#18181B',
  textMuted: '#66666F',
  textInverse: '#FFFFFF',
  accentGraphic: '#CF7005',
  accentText: '#92520A',
  accentTint: '#FFF6E3',
  accentBorder: '#FCE3B0',
  successText: '#047857',
  successTint: '#E3F7EF',
  dangerText: '#BE123C',
  dangerTint: '#FDECEF',
  scrim: 'rgba(9, 9, 11, 0.45)',
};

export const DARK_COLORS: ColorTokens = {
  ...SHARED_COLORS,
  background: '#09090B',
  surface: '#18181B',
  surfaceRaised: '#45454D',
  surfaceOverlay: '#323238',
  fill: '#27272A',
  border: '#2A2A2F',
  borderStrong: '#71717A',
  text: '#FAFAFA',
  textMuted: '#A1A1AA',
  textInverse: '#18181B',
  accentGraphic: '#FFB224',
  accentText: '#FFC861',
  accentTint: '#2B2110',
  accentBorder: '#4A3815',
  successText: '#4ADEA5',
  successTint: '#0F2A20',
  dangerText: '#FDA4AF',
  dangerTint: '#34161C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const CONFETTI_COLORS = ['#FFB224', '#CF7005', '#4ADEA5', '#8FD3FF', '#FDA4AF'] as const;
