import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { DayStatus } from '@/domain/calendar-day';
import { createStylesHook, RADII, type ColorTokens } from '@/theme';

const ICON_SIZE = 11;
/** The opacity range of the accent fill below the goal. Text keeps its contrast up to the maximum. */
const MIN_OPACITY = 0.14;
const MAX_OPACITY = 0.5;

interface StatusAppearance {
  background?: 'accent' | 'neutral' | 'dashed';
  icon?: IconName;
  color: keyof ColorTokens;
}

const STATUS_APPEARANCES: Record<DayStatus, StatusAppearance> = {
  empty: { color: 'textMuted' },
  dayOff: { icon: 'coffee', color: 'textMuted' },
  missed: { background: 'dashed', color: 'textMuted' },
  cut: { background: 'neutral', icon: 'scissors', color: 'text' },
  belowGoal: { background: 'accent', color: 'text' },
  goalMet: { background: 'accent', icon: 'check', color: 'onAccent' },
  noGoal: { background: 'accent', color: 'text' },
  loggedDayOff: { background: 'accent', icon: 'coffee', color: 'text' },
};

interface DayTileProps {
  status: DayStatus;
  goalFraction?: number;
  /** Omitted for a legend swatch. */
  dayOfMonth?: number;
}

/** Fills its parent. Each status has an icon, a bar or an outline as well as a colour. */
export function DayTile({ status, goalFraction = 0.6, dayOfMonth }: DayTileProps): ReactElement {
  const styles = useStyles();
  const { background, icon, color } = STATUS_APPEARANCES[status];
  const opacity = status === 'goalMet' ? 1 : MIN_OPACITY + (MAX_OPACITY - MIN_OPACITY) * goalFraction;
  const borderRadius = dayOfMonth === undefined ? 5 : 9.5;
  return (
    <View style={styles.tile}>
      {background && (
        <View
          style={[
            styles.background,
            styles[background],
            { borderRadius },
            background === 'accent' && { opacity },
          ]}
        />
      )}
      {dayOfMonth !== undefined && (
        <AppText
          variant={color === 'textMuted' ? 'secondary' : 'secondaryStrong'}
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth}
        </AppText>
      )}
      <View style={styles.mark}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
        {status === 'belowGoal' && (
          <View style={styles.bar}>
            <View style={styles.barTrack} />
            <View style={[styles.barFill, { width: `${goalFraction * 100}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  background: { position: 'absolute', inset: 0 },
  accent: { backgroundColor: colors.accent },
  neutral: { backgroundColor: colors.border },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  mark: { height: ICON_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  bar: { width: '52%', height: 3, overflow: 'hidden', borderRadius: RADII.pill },
  barTrack: { position: 'absolute', inset: 0, backgroundColor: colors.text, opacity: 0.16 },
  barFill: { flex: 1, backgroundColor: colors.accentText },
}));
