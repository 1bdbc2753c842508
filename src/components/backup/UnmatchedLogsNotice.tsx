import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { ImportPreview } from '@/domain/backup/import-preview';
import { formatShortDate } from '@/domain/date-format';
import { formatCount, formatNumber, formatSignedNumber } from '@/domain/number-format';
import { useToday } from '@/hooks/use-app';
import { SPACING } from '@/theme';

interface UnmatchedLogsNoticeProps {
  preview: ImportPreview;
  isRestore: boolean;
}

/** Names the current logs that the import would remove or revert. */
export function UnmatchedLogsNotice({ preview, isRestore }: UnmatchedLogsNoticeProps): ReactElement {
  const { unmatchedLogCount, newestUnmatchedLogs } = preview;
  const today = useToday();
  const otherCount = unmatchedLogCount - newestUnmatchedLogs.length;
  const logCountText = formatCount(unmatchedLogCount, 'log');

  return (
    <Notice
      tone="accent"
      icon="triangleAlert"
      message={
        isRestore
          ? `Restoring undoes ${logCountText} added or changed since then.`
          : `This backup is missing ${logCountText} that you have now.`
      }
    >
      <View style={styles.list}>
        {newestUnmatchedLogs.map(({ id, date, delta, projectTitle }) => (
          <View key={id} accessible style={styles.row}>
            <AppText variant="secondary" numberOfLines={1} style={styles.description}>
              {`${formatShortDate(date, today)} · ${projectTitle}`}
            </AppText>
            <AppText variant="secondaryStrong" isTabular>
              {formatSignedNumber(delta)}
            </AppText>
          </View>
        ))}
        {otherCount > 0 && (
          <AppText variant="secondary" color="accentText">{`and ${formatNumber(otherCount)} more`}</AppText>
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.md },
  description: { flex: 1 },
});
