import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { convertHexToHsl, convertHslToHex, parseHexColor, type HslColor } from '@/domain/color';
import { SPACING } from '@/theme';

import { ColorSlider } from './ColorSlider';

const CHANNELS = [
  { channel: 'hue', label: 'Hue', maxValue: 360, step: 10, unitName: 'degrees' },
  { channel: 'saturation', label: 'Saturation', maxValue: 100, step: 5, unitName: 'percent' },
  { channel: 'lightness', label: 'Lightness', maxValue: 100, step: 5, unitName: 'percent' },
] as const;

interface ColorPickerProps {
  colorHex: string;
  /** Muted text under the controls. */
  note: string | null;
  onChange: (colorHex: string) => void;
  onDone: () => void;
}

export function ColorPicker({ colorHex, note, onChange, onDone }: ColorPickerProps): ReactElement {
  // The hex form of a grey has no hue, so the slider values are kept while they still produce `colorHex`.
  const [sliderColor, setSliderColor] = useState(() => convertHexToHsl(colorHex));
  const color = convertHslToHex(sliderColor) === colorHex ? sliderColor : convertHexToHsl(colorHex);
  const [hexDraft, setHexDraft] = useState<string | null>(null);
  const [hasEndedEditing, setHasEndedEditing] = useState(false);
  const isHexInvalid = hasEndedEditing && hexDraft !== null && parseHexColor(hexDraft) === null;

  function changeColor(changedColor: HslColor): void {
    setSliderColor(changedColor);
    setHexDraft(null);
    onChange(convertHslToHex(changedColor));
  }

  function changeHexText(text: string): void {
    setHexDraft(text);
    setHasEndedEditing(false);
    const parsedHex = parseHexColor(text);
    if (parsedHex) onChange(parsedHex);
  }

  return (
    <Card style={styles.card}>
      <View>
        {CHANNELS.map(({ channel, ...sliderProps }) => (
          <ColorSlider
            key={channel}
            {...sliderProps}
            value={color[channel]}
            getColorAt={(value) =>
              convertHslToHex(
                channel === 'hue'
                  ? { hue: value, saturation: 90, lightness: 55 }
                  : { ...color, [channel]: value },
              )
            }
            onChange={(value) => changeColor({ ...color, [channel]: value })}
          />
        ))}
      </View>
      <View style={styles.row}>
        <TextField
          label="Hex code"
          isLabelHidden
          suffix="Hex"
          value={hexDraft ?? colorHex}
          error={isHexInvalid ? 'Use a code like #FFB224.' : null}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={changeHexText}
          onBlur={() => setHasEndedEditing(true)}
          style={styles.hexField}
        />
        <Button label="Done" variant="tinted" size="compact" onPress={onDone} style={styles.doneButton} />
      </View>
      {note !== null && (
        <AppText variant="secondary" color="textMuted" aria-live="polite">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  hexField: { flex: 1 },
  doneButton: { minHeight: 48 },
});
