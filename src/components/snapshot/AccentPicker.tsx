import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { calculateContrastRatio } from '@/domain/color-contrast';
import { buildCardPalette } from '@/domain/snapshot/palette';
import { findAccentIndex, SNAPSHOT_THEMES } from '@/domain/snapshot/themes';
import { SPACING, useTheme } from '@/theme';

import { ColorPicker } from './ColorPicker';
import { Swatch, SwatchGroup } from './Swatch';
import type { StyleEditor } from './use-snapshot-style';

interface AccentPickerProps extends StyleEditor {
  /** Called once the opened colour picker is laid out, with this component's vertical offset in its parent. */
  onExpand: (offset: number) => void;
}

export function AccentPicker({ style, updateStyle, onExpand }: AccentPickerProps): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const wasPickerOpenRef = useRef(false);
  const { themeId, accentHex } = style;
  const { accents, isDark } = SNAPSHOT_THEMES[themeId];
  const accentIndex = isPickerOpen ? -1 : findAccentIndex(themeId, accentHex);
  const isCustom = accentIndex === -1;
  const isAdjusted = buildCardPalette(style).accent !== accentHex.toUpperCase();
  const needsInverseIcon =
    calculateContrastRatio(accentHex, colors.textInverse) > calculateContrastRatio(accentHex, colors.text);

  function setAccent(colorHex: string): void {
    updateStyle((currentStyle) => ({ ...currentStyle, accentHex: colorHex }));
  }

  function handleLayout(event: LayoutChangeEvent): void {
    if (isPickerOpen && !wasPickerOpenRef.current) onExpand(event.nativeEvent.layout.y);
    wasPickerOpenRef.current = isPickerOpen;
  }

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <SwatchGroup label="Accent colour">
        {accents.map(({ name, colorHex }, index) => (
          <Swatch
            key={index}
            label={name}
            shape="circle"
            colorHex={colorHex}
            isSelected={index === accentIndex}
            onPress={() => {
              setIsPickerOpen(false);
              setAccent(colorHex);
            }}
          />
        ))}
        <Swatch
          label="Custom colour"
          shape="circle"
          colorHex={isCustom ? accentHex : colors.surface}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <Icon name="pipette" size={17} color={isCustom && needsInverseIcon ? 'textInverse' : 'text'} />
        </Swatch>
      </SwatchGroup>
      {isPickerOpen && (
        <ColorPicker
          colorHex={accentHex}
          note={isAdjusted ? `Shown ${isDark ? 'lighter' : 'darker'} on this theme, so it stands out.` : null}
          onChange={setAccent}
          onDone={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
