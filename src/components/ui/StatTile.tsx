import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

const DEFAULT_MIN_WIDTH = 88;
const LABEL_CHARACTER_WIDTH = 9;
const VALUE_CHARACTER_WIDTH = 14;

interface StatTileProps {
  label: string;
  value: string;
  unit: string;
  /** At font scale 1. The default fits three tiles to a row. */
  minWidth?: number;
}

export function StatTile({ label, value, unit, minWidth = DEFAULT_MIN_WIDTH }: StatTileProps): ReactElement {
  // Equal bases give equal widths; long or large text raises the basis, which wraps the row.
  const textWidth = Math.max(label.length * LABEL_CHARACTER_WIDTH, value.length * VALUE_CHARACTER_WIDTH);
  const flexBasis = Math.max(minWidth, textWidth) * useWindowDimensions().fontScale;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`}
      style={[styles.tile, { flexBasis }]}
    >
      <AppText variant="eyebrow" color="textMuted">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {unit}
      </AppText>
    </Card>
  );
}

/** Lays out as many tiles to a row as fit. */
export function StatGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs, padding: SPACING.md, paddingRight: SPACING.xs },
});
