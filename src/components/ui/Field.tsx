import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface FieldProps {
  label: string;
  /** Muted text after the label. */
  hint?: string;
  /** Leaves `label` to screen readers, where a placeholder already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error under it. */
export function Field({
  label,
  hint,
  isLabelHidden = false,
  error,
  style,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={[useFieldStyles().field, style]}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong">
          {label}
          {hint !== undefined && <AppText variant="secondary" color="textMuted">{` · ${hint}`}</AppText>}
        </AppText>
      )}
      {children}
      <ErrorText message={error} />
    </View>
  );
}

/** `box` is the frame that text and date fields share. */
export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentGraphic },
  invalidBox: { borderColor: colors.dangerText },
}));
