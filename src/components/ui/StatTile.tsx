import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

const MIN_TILE_WIDTH = 88;
const VALUE_CHARACTER_WIDTH = 14;

interface StatTileProps {
  label: string;
  value: string;
  unit: string;
}

export function StatTile({ label, value, unit }: StatTileProps): ReactElement {
  // Equal bases give equal widths; a long value or large text raises the basis, which wraps the row.
  const flexBasis =
    Math.max(MIN_TILE_WIDTH, value.length * VALUE_CHARACTER_WIDTH) * useWindowDimensions().fontScale;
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

/** Lays tiles out three to a row, and fewer when their content is wider. */
export function StatGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs, padding: SPACING.md, paddingRight: SPACING.xs },
});
