import type { Tone } from '@/domain/progress-text';
import type { ColorTokens } from '@/theme';

export const TONE_COLORS: Record<Tone, { text: keyof ColorTokens; tint: keyof ColorTokens }> = {
  neutral: { text: 'textMuted', tint: 'fill' },
  accent: { text: 'accentText', tint: 'accentTint' },
  success: { text: 'successText', tint: 'successTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
};
