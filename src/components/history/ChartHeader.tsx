import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Readout } from '@/domain/charts/chart-text';
import { SPACING } from '@/theme';

interface ChartHeaderProps {
  title: string;
  /** Muted text beside the title. */
  caption?: string;
  legend: ReactNode;
  /** Replaces the title and the legend. */
  readout: Readout | null;
}

/** No-break spaces keep each label on the line of its number. */
function joinDetails(details: readonly string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00A0')).join(' · ');
}

export function ChartHeader({ title, caption, legend, readout }: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="bodyStrong">
          {readout?.title ?? title}
        </AppText>
        {readout ? (
          <AppText variant="bodyStrong" color="accentText" isTabular>
            {readout.wordsText}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
      {readout ? <AppText variant="caption">{joinDetails(readout.details)}</AppText> : legend}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
