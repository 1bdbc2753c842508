import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { calculateContrastRatio } from '@/domain/color-contrast';
import { buildCardPalette } from '@/domain/snapshot/palette';
import { findAccentIndex, SNAPSHOT_THEMES } from '@/domain/snapshot/themes';
import { useTheme } from '@/theme';

import { ColorPicker } from './ColorPicker';
import { Swatch, SwatchGroup } from './Swatch';
import type { StyleEditor } from './use-snapshot-style';

export function AccentPicker({ style, updateStyle }: StyleEditor): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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

  return (
    <>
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
    </>
  );
}
