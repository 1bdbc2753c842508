import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  /** Shares the width of the row with the other chips. */
  fillsRow?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  fillsRow = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.target, fillsRow && styles.fillingTarget]}
    >
      <View style={[styles.chip, fillsRow && styles.fillingChip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

export function ChipGroup({
  label,
  role = 'radiogroup',
  children,
}: PropsWithChildren<{ label: string; role?: 'radiogroup' | 'group' }>): ReactElement {
  return (
    <View role={role} aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fillingTarget: { flexGrow: 1 },
  fillingChip: { paddingHorizontal: SPACING.xs },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
