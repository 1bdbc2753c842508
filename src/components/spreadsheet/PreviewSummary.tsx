import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatNumber } from '@/domain/number-format';
import { clampFraction } from '@/domain/number-range';
import type { ParsedHistory } from '@/domain/spreadsheet/history-types';
import type { ImportPlan } from '@/domain/spreadsheet/import-plan';
import { describeDateRange, listImportNotes } from '@/domain/spreadsheet/import-text';
import { useToday } from '@/hooks/use-app';
import type { ProjectState } from '@/stores/app-state';
import { SPACING } from '@/theme';

interface PreviewSummaryProps {
  projectState: ProjectState;
  history: ParsedHistory;
  plan: ImportPlan;
}

export function PreviewSummary({ projectState, history, plan }: PreviewSummaryProps): ReactElement {
  const { project, progress } = projectState;
  const dateRange = describeDateRange(plan.rows, useToday());
  const notes = listImportNotes(history, plan, projectState, progress.catchUp?.state === 'active');
  const change =
    plan.resultingTotal === progress.written ? 'same as now' : `now ${formatNumber(progress.written)}`;
  return (
    <View style={styles.summary}>
      <Card style={styles.summary}>
        <View>
          <AppText role="heading" variant="heading">
            {project.title}
          </AppText>
          {dateRange !== null && (
            <AppText variant="secondary" color="textMuted">
              {dateRange}
            </AppText>
          )}
        </View>
        <View accessible>
          <AppText variant="screenTitle" isTabular>
            {formatNumber(plan.resultingTotal)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {`Total after importing · ${change}`}
          </AppText>
        </View>
        <ProgressBar fraction={clampFraction(plan.resultingTotal / project.targetWords)} />
      </Card>
      {notes.length > 0 && <Notice tone="accent" message={notes.join('\n')} />}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md } });
