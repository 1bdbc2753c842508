import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme';

const MIN_FIELD_WIDTH = 120;

/** Two fields side by side, or stacked when large text needs the width. */
export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const columnStyle = [styles.column, { flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{firstField}</View>
      <View style={columnStyle}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
