import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { formatCount, formatNumber } from '@/domain/number-format';
import { createStylesHook, RADII, SPACING } from '@/theme';

interface OptionCardProps {
  title: string;
  description: string;
  goal: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio button with its daily goal. `children` is outside the button, so it can hold controls. */
export function OptionCard({
  title,
  description,
  goal,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<OptionCardProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <SpringPressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${title}, ${description}, ${formatCount(goal, 'word')} a day`}
        haptic="selection"
        onPress={onSelect}
        style={styles.header}
      >
        <RadioIndicator isSelected={isSelected} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="textMuted" isTabular>
            {description}
          </AppText>
        </View>
        <View style={styles.goal}>
          <AppText variant="title" isTabular maxFontSizeMultiplier={1.2}>
            {formatNumber(goal)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            a day
          </AppText>
        </View>
      </SpringPressable>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The border and padding add up to the same inset in both states, so selection moves nothing.
  card: { padding: 1, borderWidth: 1, borderColor: colors.border, borderRadius: RADII.card },
  selectedCard: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    backgroundColor: colors.accentTint,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg - 2 },
  text: { flex: 1, gap: SPACING.xxs },
  goal: { alignItems: 'flex-end' },
}));
