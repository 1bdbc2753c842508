import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Donut } from '@/components/ui/Donut';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/theme';

import { SMALL_WIDGET_WIDTH, WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';

const MESSAGE = 'Add a project in the app';

export function EmptyWidget(): ReactElement {
  return (
    <WidgetFrame label={`Widget. ${MESSAGE}`} width={SMALL_WIDGET_WIDTH}>
      <Donut size={54} strokeWidth={6} writtenFraction={0}>
        <Icon name="plus" color="textMuted" />
      </Donut>
      <WidgetText variant="secondary" color="textMuted" isCentered numberOfLines={2} style={styles.message}>
        {MESSAGE}
      </WidgetText>
    </WidgetFrame>
  );
}

const styles = StyleSheet.create({ message: { maxWidth: 96, marginTop: SPACING.md } });
