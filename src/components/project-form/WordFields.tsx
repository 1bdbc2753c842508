import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { formatNumber } from '@/domain/number-format';
import { parseInteger } from '@/domain/number-parsing';
import { SPACING } from '@/theme';

import { FieldPair } from './FieldPair';
import type { FormSectionProps } from './form-section';

const TARGET_PRESETS = [20_000, 50_000, 80_000, 100_000];

function groupDigits(text: string): string {
  const value = parseInteger(text);
  return value !== null && value >= 0 && Number.isSafeInteger(value) ? formatNumber(value) : text;
}

interface NumberFieldProps {
  label: string;
  placeholder: string;
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Groups the digits only while unfocused: deleting a digit from "80,000" would leave the invalid "80,00". */
function NumberField({ text, ...fieldProps }: NumberFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      value={isFocused ? text : groupDigits(text)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

export function WordFields({ values, errors, onChange }: FormSectionProps): ReactElement {
  const targetWords = parseInteger(values.targetWordsText);
  return (
    <View style={styles.section}>
      <FieldPair>
        <NumberField
          label="Target words"
          placeholder="e.g. 80,000"
          text={values.targetWordsText}
          error={errors.targetWords}
          onChangeText={(targetWordsText) => onChange({ targetWordsText })}
        />
        <NumberField
          label="Already written"
          placeholder="0"
          text={values.startingWordsText}
          error={errors.startingWords}
          onChangeText={(startingWordsText) => onChange({ startingWordsText })}
        />
      </FieldPair>
      <ChipGroup label="Common targets">
        {TARGET_PRESETS.map((preset) => (
          <Chip
            key={preset}
            fillsRow
            label={formatNumber(preset)}
            isSelected={preset === targetWords}
            onPress={() => onChange({ targetWordsText: String(preset) })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
