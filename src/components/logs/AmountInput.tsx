import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/sheet-context';
import type { LogDraft } from '@/domain/log-draft';
import {
  fitFontSize,
  FONT_FAMILIES,
  SCREEN_GUTTER,
  TEXT_VARIANTS,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '@/theme';

const MAX_AMOUNT_LENGTH = 15;

interface AmountInputProps {
  draft: LogDraft;
  onChange: (changedDraft: Partial<LogDraft>) => void;
  onSubmit: () => void;
}

/** The large number input. The iOS number pad has no minus key, so a toggle marks a cut. */
export function AmountInput({
  draft: { mode, amountText, isCut },
  onChange,
  onSubmit,
}: AmountInputProps): ReactElement {
  const { colors } = useTheme();
  const { hasOpened } = useSheet();
  const inputWidth = useWindowDimensions().width - 2 * (SCREEN_GUTTER + TOUCH_TARGET_SIZE);
  const inputRef = useRef<TextInput>(null);
  const isCutInput = mode === 'delta' && isCut;
  const deltaLabel = isCut ? 'Words cut' : 'Words added';

  useEffect(() => {
    if (hasOpened) inputRef.current?.focus();
  }, [hasOpened]);

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {mode === 'delta' && (
          <IconButton
            icon={isCut ? 'minus' : 'diff'}
            label="Log a cut"
            isChecked={isCut}
            onPress={() => onChange({ isCut: !isCut })}
          />
        )}
      </View>
      <AppTextInput
        ref={inputRef}
        aria-label={mode === 'delta' ? `Number of ${deltaLabel.toLowerCase()}` : 'New total word count'}
        placeholder="0"
        placeholderTextColor={colors.borderStrong}
        inputMode="numeric"
        maxLength={MAX_AMOUNT_LENGTH}
        allowFontScaling={false}
        value={amountText}
        onChangeText={(text) => onChange({ amountText: text })}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          { fontSize: fitFontSize(`${amountText}0`, inputWidth, TEXT_VARIANTS.display.fontSize) },
          isCutInput && { color: colors.dangerText },
        ]}
      />
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { width: TOUCH_TARGET_SIZE },
  input: {
    flex: 1,
    minWidth: 0,
    height: 66,
    padding: 0,
    fontFamily: FONT_FAMILIES.heading,
    textAlign: 'center',
  },
});
