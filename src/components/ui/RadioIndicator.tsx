import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADII } from '@/theme';

/** Decorative: the control that contains it carries the role and the state. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.ring, isSelected && styles.selectedRing]} />;
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selectedRing: { borderWidth: 6, borderColor: colors.accentGraphic, backgroundColor: colors.surface },
}));
