import type { ReactElement } from 'react';

import { createStylesHook, RADII, TOUCH_TARGET_SIZE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  hasOutline?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isChecked,
  hasOutline = true,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, hasOutline && styles.outline, isChecked && styles.checked]}
    >
      <Icon name={icon} color={isChecked ? 'textInverse' : 'text'} />
    </SpringPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
}));
