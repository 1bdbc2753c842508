import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { SNAPSHOT_THEME_IDS } from '@/domain/entities';
import { applyTheme } from '@/domain/snapshot/style';
import { SNAPSHOT_THEMES } from '@/domain/snapshot/themes';
import { TEXT_VARIANTS } from '@/theme';

import { Swatch, SwatchGroup } from './Swatch';
import { ThemeGradient } from './ThemeGradient';
import type { StyleEditor } from './use-snapshot-style';

export function ThemePicker({ style, updateStyle }: StyleEditor): ReactElement {
  return (
    <SwatchGroup label="Theme">
      {SNAPSHOT_THEME_IDS.map((themeId) => {
        const { name, gradient, textHex } = SNAPSHOT_THEMES[themeId];
        return (
          <Swatch
            key={themeId}
            label={name}
            shape="tile"
            colorHex={gradient[0]}
            isSelected={themeId === style.themeId}
            onPress={() => updateStyle((currentStyle) => applyTheme(currentStyle, themeId))}
          >
            <ThemeGradient gradient={gradient} />
            <Text aria-hidden allowFontScaling={false} style={[styles.sample, { color: textHex }]}>
              Aa
            </Text>
          </Swatch>
        );
      })}
    </SwatchGroup>
  );
}

const styles = StyleSheet.create({ sample: { ...TEXT_VARIANTS.heading, fontSize: 14 } });
