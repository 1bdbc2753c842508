import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { DataSummary } from '@/domain/backup/import-preview';
import { formatCount, formatNumber } from '@/domain/number-format';
import { SPACING } from '@/theme';

const LISTED_TITLE_COUNT = 3;

function formatCounts({ projectTitles, logCount, writtenWords }: DataSummary): string {
  if (projectTitles.length === 0) return 'No projects';
  return [
    formatCount(projectTitles.length, 'project'),
    formatCount(logCount, 'log'),
    formatCount(writtenWords, 'word'),
  ].join(' · ');
}

function formatTitles(titles: readonly string[]): string {
  const listedTitles = titles.slice(0, LISTED_TITLE_COUNT).join(', ');
  const otherCount = titles.length - LISTED_TITLE_COUNT;
  return otherCount > 0 ? `${listedTitles} and ${formatNumber(otherCount)} more` : listedTitles;
}

export function DataSummaryCard({ title, summary }: { title: string; summary: DataSummary }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="eyebrow" color="textMuted">
        {title}
      </AppText>
      <AppText variant="bodyStrong">{formatCounts(summary)}</AppText>
      {summary.projectTitles.length > 0 && (
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {formatTitles(summary.projectTitles)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xxs, padding: SPACING.md } });
