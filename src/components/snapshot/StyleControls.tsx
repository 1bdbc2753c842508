import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ScreenScrollView, type ScrollHandle } from '@/components/ui/ScreenScrollView';
import { SegmentedControl, type LabeledOption } from '@/components/ui/SegmentedControl';
import { SNAPSHOT_FIELDS, type SnapshotField, type SnapshotFormat } from '@/domain/entities';
import { toggleField } from '@/domain/snapshot/style';
import { SPACING } from '@/theme';

import { AccentPicker } from './AccentPicker';
import { CaptionField } from './CaptionField';
import { ThemePicker } from './ThemePicker';
import type { StyleEditor } from './use-snapshot-style';

const FORMAT_OPTIONS: readonly LabeledOption<SnapshotFormat>[] = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
];

const FIELD_LABELS: Record<SnapshotField, string> = {
  title: 'Title',
  percent: 'Percent',
  words: 'Words',
  daysLeft: 'Days left',
  streak: 'Streak',
  bestDay: 'Best day',
  chart: 'Chart',
};

export function StyleControls(editor: StyleEditor): ReactElement {
  const { style, updateStyle } = editor;
  const scrollViewRef = useRef<ScrollHandle>(null);
  return (
    <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={style.format}
        onChange={(format) => updateStyle((currentStyle) => ({ ...currentStyle, format }))}
      />
      <ThemePicker {...editor} />
      <AccentPicker {...editor} onExpand={(offset) => scrollViewRef.current?.scrollToOffset(offset)} />
      <ChipGroup label="Show on the card" role="group">
        {SNAPSHOT_FIELDS.map((field) => (
          <Chip
            key={field}
            role="checkbox"
            label={FIELD_LABELS[field]}
            isSelected={style.showFields.includes(field)}
            onPress={() => updateStyle((currentStyle) => toggleField(currentStyle, field))}
          />
        ))}
      </ChipGroup>
      <CaptionField {...editor} />
    </ScreenScrollView>
  );
}

// The bottom padding leaves room for the caption's error above the keyboard.
const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingBottom: SPACING.xxxl } });
