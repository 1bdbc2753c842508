import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@/theme';

import { SheetContext } from './sheet-context';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// The library types its ref as gesture-handler's wrapper, which forwards to the same TextInput instance.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

/** A themed, unframed input. Inside a sheet it reports its focus, which moves the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentGraphic}
      selectionColor={colors.accent}
      {...inputProps}
      style={[{ color: colors.text }, style]}
    />
  );
}
