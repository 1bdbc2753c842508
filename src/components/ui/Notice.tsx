import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/domain/progress-text';
import { RADII, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS } from './tone-colors';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted inline message. `children` holds its actions. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = 'info',
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  const { colors } = useTheme();
  const { text: color, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="secondaryStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
