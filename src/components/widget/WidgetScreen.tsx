import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACING } from '@/theme';

import { WidgetInstructions } from './WidgetInstructions';
import { WidgetPreviews } from './WidgetPreviews';
import { WidgetProjectGroup } from './WidgetProjectGroup';

export function WidgetScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Widget" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <WidgetPreviews />
        <WidgetProjectGroup />
        <WidgetInstructions />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
