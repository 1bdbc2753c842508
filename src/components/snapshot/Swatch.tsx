import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { createStylesHook, RADII, TOUCH_TARGET_SIZE } from '@/theme';

const RING_WIDTH = 2;
const RING_GAP = 2;

interface SwatchProps {
  label: string;
  shape: 'tile' | 'circle';
  isSelected: boolean;
  onPress: () => void;
  colorHex?: string;
}

/** A radio button that displays a colour or `children`, with a ring when it is selected. */
export function Swatch({
  label,
  shape,
  isSelected,
  onPress,
  colorHex,
  children,
}: PropsWithChildren<SwatchProps>): ReactElement {
  const styles = useStyles();
  const radius = shape === 'tile' ? RADII.control + RING_WIDTH : RADII.pill;
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.ring, styles[shape], { borderRadius: radius }, isSelected && styles.selectedRing]}
    >
      <View
        style={[styles.fill, { borderRadius: radius - RING_WIDTH - RING_GAP, backgroundColor: colorHex }]}
      >
        {children}
      </View>
    </SpringPressable>
  );
}

export function SwatchGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', justifyContent: 'space-around' },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  tile: { flex: 1, height: 48 },
  circle: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
