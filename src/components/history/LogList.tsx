import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLogActions } from '@/components/logs/use-log-actions';
import { formatDate } from '@/domain/date-format';
import type { WordLog } from '@/domain/entities';
import type { LogListItem, LogListRow } from '@/domain/log-list';
import { formatCount } from '@/domain/number-format';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { useSubmit } from '@/hooks/use-submit';
import { createStylesHook, RADII, SCREEN_GUTTER, SPACING } from '@/theme';

import { ListHeading } from './ListHeading';
import { LogRow } from './LogRow';
import { SwipeToDelete } from './SwipeToDelete';

/** Positions are kept by offset: an anchor row would scroll the header when the calendar's day changes. */
const DISABLED_POSITION_ANCHOR = { disabled: true };

interface LogCellProps {
  row: LogListRow;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  onOpenLogChange: (logId: string | null) => void;
  onEdit: (log: WordLog) => void;
}

/** One row of a card; the first and last rows draw the card's corners. */
const LogCell = memo(function LogCell(props: LogCellProps): ReactElement {
  const { row, isFirst, isLast, isOpen, onOpenLogChange, onEdit } = props;
  const styles = useStyles();
  const { removeLog } = useLogActions();
  const { submit: submitDelete } = useSubmit(removeLog, { showsErrorToast: true });

  function handleDelete(): void {
    onOpenLogChange(null);
    submitDelete(row.log);
  }

  function handlePress(): void {
    onOpenLogChange(null);
    onEdit(row.log);
  }

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <SwipeToDelete
        itemId={row.log.id}
        isOpen={isOpen}
        onOpen={() => onOpenLogChange(row.log.id)}
        onDelete={handleDelete}
      >
        <LogRow row={row} onPress={handlePress} onDelete={handleDelete} />
      </SwipeToDelete>
    </View>
  );
});

interface LogListProps {
  items: readonly LogListItem[];
  header: ReactElement;
  footer?: ReactElement;
  onEdit: (log: WordLog) => void;
}

/** The scrolling body of History. Only the rows near the viewport are mounted. */
export function LogList({ items, header, footer, onEdit }: LogListProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const [openLogId, setOpenLogId] = useState<string | null>(null);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === 'row' ? item.log.id : `month-${item.date.slice(0, 7)}`)}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={DISABLED_POSITION_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onScrollBeginDrag={() => setOpenLogId(null)}
      renderItem={({ item, index }) =>
        item.type === 'heading' ? (
          <ListHeading
            title={formatDate(item.date, 'MMMM yyyy')}
            caption={formatCount(item.netWords, 'word')}
            style={styles.heading}
          />
        ) : (
          <LogCell
            row={item}
            isFirst={items[index - 1]?.type !== 'row'}
            isLast={items[index + 1]?.type !== 'row'}
            isOpen={item.log.id === openLogId}
            onOpenLogChange={setOpenLogId}
            onEdit={onEdit}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_GUTTER },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
  cell: {
    overflow: 'hidden',
    marginHorizontal: SCREEN_GUTTER,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
