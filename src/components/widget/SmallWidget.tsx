import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetDonut, type WidgetProps } from './WidgetDonut';
import { SMALL_WIDGET_WIDTH, WIDGET_PADDING, WidgetFrame } from './WidgetFrame';
import { FittedText, WidgetText } from './WidgetText';

const CONTENT_WIDTH = SMALL_WIDGET_WIDTH - 2 * WIDGET_PADDING;

export function SmallWidget({ state, entry }: WidgetProps): ReactElement {
  return (
    <WidgetFrame label={`Small widget. ${entry.accessibilityLabel}`} width={SMALL_WIDGET_WIDTH}>
      <WidgetDonut state={state} entry={entry} size={92} />
      <View style={styles.lines}>
        <FittedText
          text={entry.summaryEmphasis}
          detail={entry.summaryDetail}
          variant="secondaryStrong"
          width={CONTENT_WIDTH}
        />
        <WidgetText variant="caption" color="textMuted" isCentered style={styles.title}>
          {state.title}
        </WidgetText>
      </View>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', marginTop: 6 },
  title: { width: CONTENT_WIDTH },
});
