import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/ListGroup';
import { SegmentedControl, type LabeledOption } from '@/components/ui/SegmentedControl';
import type { Appearance } from '@/domain/entities';
import { useAppState, useAppStore } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { updateSettings } from '@/stores/settings-actions';
import { SPACING } from '@/theme';

const APPEARANCE_OPTIONS: readonly LabeledOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeGroup(): ReactElement {
  const store = useAppStore();
  const storedAppearance = useAppState((state) => state.settings.appearance);
  const { submit } = useSubmit((appearance: Appearance) => updateSettings(store, { appearance }), {
    showsErrorToast: true,
  });
  return (
    <View style={styles.group}>
      <SectionHeading title="Theme" />
      <SegmentedControl
        label="Theme"
        options={APPEARANCE_OPTIONS}
        value={storedAppearance}
        onChange={submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
