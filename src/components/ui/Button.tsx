import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, RADII, SPACING, TOUCH_TARGET_SIZE, useTheme, type ColorTokens } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accentText',
  quiet: 'textMuted',
  danger: 'onDanger',
  dangerTinted: 'dangerText',
} as const satisfies Record<string, keyof ColorTokens>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Replaces `label` for screen readers; it should contain `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon. `useSubmit` ignores the taps. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'text' : LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={size === 'compact' ? 'bodyStrong' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  regular: { minHeight: 52 },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  quiet: {},
  danger: { backgroundColor: colors.danger },
  dangerTinted: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
