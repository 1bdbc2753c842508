/** The space around a plot, so that strokes and dots at its edges are not clipped. */
export const PLOT_INSET = 6;

export const DASHED_STROKE = { strokeWidth: 1.25, strokeDasharray: '4 3' } as const;
export const DOTTED_STROKE = {
  strokeWidth: 2.25,
  strokeDasharray: '0.1 4.5',
  strokeLinecap: 'round',
} as const;
export const SOLID_STROKE = { strokeWidth: 2.25, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
