import { useState, type ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { LabeledOption } from '@/components/ui/SegmentedControl';
import type { Settings } from '@/domain/entities';
import { useAppState, useAppStore } from '@/hooks/use-app';
import { updateSettings } from '@/stores/settings-actions';

interface SettingRowProps<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  label: string;
  /** Shown in the sheet. */
  description: string;
  options: readonly LabeledOption<Settings[Name]>[];
}

/** A row that shows one setting and opens a sheet of its options. */
export function SettingRow<Name extends keyof Settings>({
  name,
  icon,
  label,
  description,
  options,
}: SettingRowProps<Name>): ReactElement {
  const store = useAppStore();
  const value = useAppState((state) => state.settings[name]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={label}
        description={description}
        options={options}
        value={value}
        onSelect={(selectedValue) => updateSettings(store, { [name]: selectedValue })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
