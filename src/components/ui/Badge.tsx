import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/domain/progress-text';
import { RADII, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { TONE_COLORS } from './tone-colors';

export function Badge({ text, tone = 'neutral' }: { text: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONE_COLORS[tone].tint] }]}>
      <AppText variant="captionStrong" color={TONE_COLORS[tone].text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
