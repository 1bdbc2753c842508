import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

/** Returns the padding that keeps a footer clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}
