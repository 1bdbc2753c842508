import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProjectProps } from '@/components/shell/ProjectRoute';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { MAX_FONT_SCALE } from '@/theme';

import { CardPreview } from './CardPreview';
import { ExportActions } from './ExportActions';
import { ExportCard } from './ExportCard';
import { StyleControls } from './StyleControls';
import { useCardModel } from './use-card-model';
import { useSnapshotExport } from './use-snapshot-export';
import { useSnapshotStyle } from './use-snapshot-style';

/** The height of one field and its error at font scale 1. The preview gets the rest of the space above the keyboard. */
const FIELD_VIEWPORT_HEIGHT = 88;

export function SnapshotScreen({ projectState }: ProjectProps): ReactElement {
  const editor = useSnapshotStyle(projectState);
  const card = useCardModel(projectState, editor.style);
  const exportCardRef = useRef<View>(null);
  const snapshotExport = useSnapshotExport(card, exportCardRef);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPreviewLarge, setIsPreviewLarge] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    // The footer stays mounted: its keyboard offset is read once, before the render that would remove it.
    <Screen avoidsKeyboard footer={<ExportActions {...snapshotExport} isHidden={isKeyboardVisible} />}>
      {!isKeyboardVisible && (
        <ScreenHeader
          title="Snapshot"
          action={
            <IconButton
              icon="maximize"
              label="Large preview"
              isChecked={isPreviewLarge}
              onPress={() => setIsPreviewLarge(!isPreviewLarge)}
            />
          }
        />
      )}
      <CardPreview card={card} />
      <View
        style={[
          isKeyboardVisible ? { height: FIELD_VIEWPORT_HEIGHT * fontScale } : styles.controls,
          isPreviewLarge && styles.hidden,
        ]}
      >
        <StyleControls {...editor} />
      </View>
      <ExportCard ref={exportCardRef} card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1.15 },
  hidden: { display: 'none' },
});
