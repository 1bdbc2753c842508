import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  unit: string;
}

export function StatTile({ label, value, unit }: StatTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${value} ${unit}`} style={styles.tile}>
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
  tile: { flexGrow: 1, minWidth: '29%', gap: SPACING.xxs, padding: SPACING.md },
});
