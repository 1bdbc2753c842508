import type { ReactElement, Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SnapshotCard, type CardModel } from './SnapshotCard';

/**
 * The card that is captured, laid out at one device pixel per image pixel so that nothing is resampled.
 * It stays mounted, so its layout is complete before any capture.
 */
export function ExportCard({ card, ref }: { card: CardModel; ref: Ref<View> }): ReactElement {
  return (
    <View aria-hidden collapsable={false} testID="export-card" style={styles.clip}>
      <SnapshotCard ref={ref} card={card} unit={1 / PixelRatio.get()} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A capture ignores the clip of an ancestor, whereas an opacity of 0 can produce a blank image.
  clip: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' },
});
