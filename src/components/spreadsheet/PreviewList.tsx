import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatNumber } from '@/domain/number-format';
import type { InvalidRow } from '@/domain/spreadsheet/history-types';
import { isRowIncluded, type ImportChoices } from '@/domain/spreadsheet/import-plan';
import type { ClassifiedRow } from '@/domain/spreadsheet/row-classification';
import { SCREEN_GUTTER, SPACING } from '@/theme';

import { InvalidRowView, ReadableRowView, RowFrame } from './PreviewRows';

interface PreviewListProps {
  rows: readonly ClassifiedRow[];
  invalidRows: readonly InvalidRow[];
  choices: ImportChoices;
}

/** Lists the readable or the unreadable rows. `children` scrolls above them. */
export function PreviewList({
  rows,
  invalidRows,
  choices,
  children,
}: PropsWithChildren<PreviewListProps>): ReactElement {
  const [showsInvalidRows, setShowsInvalidRows] = useState(rows.length === 0);
  const items: readonly (ClassifiedRow | InvalidRow)[] = showsInvalidRows ? invalidRows : rows;

  return (
    <FlashList
      data={items}
      extraData={choices}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View style={styles.listHeading}>
            {items.length > 0 && <SectionHeading title={rows.length === 0 ? 'Unreadable rows' : 'Rows'} />}
            {rows.length > 0 && invalidRows.length > 0 && (
              <SegmentedControl
                label="Rows to show"
                options={[
                  { value: false, label: `${formatNumber(rows.length)} read` },
                  { value: true, label: `${formatNumber(invalidRows.length)} unreadable` },
                ]}
                value={showsInvalidRows}
                onChange={setShowsInvalidRows}
              />
            )}
          </View>
        </View>
      }
      renderItem={({ item, index }) => (
        <RowFrame isFirst={index === 0} isLast={index === items.length - 1}>
          {'lineNumber' in item ? (
            <InvalidRowView row={item} />
          ) : (
            <ReadableRowView row={item} isIncluded={isRowIncluded(item.status, choices)} />
          )}
        </RowFrame>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl, paddingHorizontal: SCREEN_GUTTER },
  listHeading: { gap: SPACING.sm },
  header: { gap: SPACING.xl, paddingBottom: SPACING.sm },
});
