import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  /** Muted text at the end of the frame, such as a unit or a character count. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  isLabelHidden,
  error,
  style,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} isLabelHidden={isLabelHidden} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && (
          <AppText variant="secondary" color="textMuted" isTabular>
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // A lineHeight would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  multilineInput: { minHeight: 120, maxHeight: 200, textAlignVertical: 'top' },
});
