export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_GUTTER = SPACING.xl;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

export const SHADOWS = {
  card: '0px 2px 8px rgba(9, 9, 11, 0.05)',
  raised: '0px 6px 20px rgba(9, 9, 11, 0.2)',
} as const;

export const MOTION = {
  pressScale: 0.97,
  pressSpring: { damping: 20, stiffness: 360, mass: 0.6 },
  sweepDurationMs: 700,
  fadeDurationMs: 220,
  staggerDelayMs: 50,
} as const;

/** The opacity of the planned arc under the written arc. */
export const PLANNED_ARC_OPACITY = 0.28;
