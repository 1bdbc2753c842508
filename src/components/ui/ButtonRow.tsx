import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

/** Lays buttons out side by side, and stacks them when their labels do not fit. The last one is the widest. */
export function ButtonRow({
  children,
  hasEqualWidths = false,
}: PropsWithChildren<{ hasEqualWidths?: boolean }>): ReactElement {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          // Counting from the end keeps the main button mounted when a conditional one before it disappears.
          key={buttons.length - index}
          style={[
            styles.cell,
            hasEqualWidths ? styles.equalCell : index === buttons.length - 1 && styles.mainCell,
          ]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  equalCell: { minWidth: '47%' },
  mainCell: { flexGrow: 8 },
});
