import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONE_COLORS } from '@/components/ui/tone-colors';
import { createStylesHook, RADII, SPACING } from '@/theme';

import { WidgetDonut, type WidgetProps } from './WidgetDonut';
import { WIDGET_PADDING, WidgetFrame } from './WidgetFrame';
import { FittedText, WidgetText } from './WidgetText';

const COLUMN_GAP = SPACING.md;
const LOG_LINK_WIDTH = 44;

export function MediumWidget({ state, entry, width }: WidgetProps & { width: number }): ReactElement {
  const styles = useStyles();
  const donutSize = Math.round(width / 3);
  const columnWidth = width - 2 * WIDGET_PADDING - donutSize - COLUMN_GAP;
  const goalWidth = entry.canLog ? columnWidth - LOG_LINK_WIDTH : columnWidth;

  return (
    <WidgetFrame label={`Medium widget. ${entry.accessibilityLabel}`} width={width}>
      <View style={styles.columns}>
        <WidgetDonut state={state} entry={entry} size={donutSize} />
        <View style={{ width: columnWidth }}>
          <WidgetText variant="heading">{state.title}</WidgetText>
          <FittedText text={state.wordsText} variant="caption" color="textMuted" width={columnWidth} />
          <View style={styles.goalRow}>
            <View style={{ width: goalWidth }}>
              <FittedText
                text={entry.goalHeading}
                variant="eyebrow"
                color={TONE_COLORS[entry.goalTone].text}
                width={goalWidth}
              />
              <FittedText
                text={entry.goalEmphasis}
                detail={entry.goalDetail}
                variant="title"
                width={goalWidth}
              />
            </View>
            {entry.canLog && (
              <View style={styles.logLink}>
                <WidgetText variant="secondaryStrong" color="accentText">
                  Log
                </WidgetText>
              </View>
            )}
          </View>
          <FittedText
            text={entry.paceText}
            variant="secondaryStrong"
            color={TONE_COLORS[entry.paceTone].text}
            width={columnWidth}
          />
        </View>
      </View>
    </WidgetFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  goalRow: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.sm, marginBottom: SPACING.xxs },
  logLink: {
    width: LOG_LINK_WIDTH,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
}));
