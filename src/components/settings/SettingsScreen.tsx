import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { WidgetGroup } from '@/components/widget/WidgetGroup';
import { useServices } from '@/hooks/use-app';
import { SPACING } from '@/theme';

import { DataGroup } from './DataGroup';
import { PlanningGroup } from './PlanningGroup';
import { ThemeGroup } from './ThemeGroup';

export function SettingsScreen(): ReactElement {
  const { system } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ThemeGroup />
        <PlanningGroup />
        <WidgetGroup />
        <DataGroup />
        <View style={styles.privacy}>
          <Icon name="shieldCheck" size={18} color="textMuted" />
          <AppText variant="secondary" color="textMuted" style={styles.privacyText}>
            Inkpace has no account, collects nothing and sends nothing anywhere. Your data stays on this
            phone, and in its own iCloud or Google backup if you use one.
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted" isCentered>
          {`Inkpace ${system.appVersion}`}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  privacy: { flexDirection: 'row', gap: SPACING.md },
  privacyText: { flex: 1 },
});
