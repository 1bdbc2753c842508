import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeCard } from '@/domain/snapshot/content';
import { IMAGE_SIZES, type Size } from '@/domain/snapshot/layout';
import { createStylesHook, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

import { SnapshotCard, type CardModel } from './SnapshotCard';

const BORDER_WIDTH = 1;

/** Displays the card at the largest size that fits the space left by its siblings. */
export function CardPreview({ card }: { card: CardModel }): ReactElement {
  const styles = useStyles();
  const [availableSize, setAvailableSize] = useState<Size>({ width: 0, height: 0 });
  const imageSize = IMAGE_SIZES[card.format];
  const unit = Math.min(
    (availableSize.width - 2 * BORDER_WIDTH) / imageSize.width,
    (availableSize.height - 2 * BORDER_WIDTH) / imageSize.height,
  );
  return (
    <View style={styles.container} onLayout={(event) => setAvailableSize(event.nativeEvent.layout)}>
      {unit > 0 && (
        <View accessible role="img" aria-label={describeCard(card.content)} style={styles.frame}>
          <SnapshotCard card={card} unit={unit} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.sm,
  },
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
